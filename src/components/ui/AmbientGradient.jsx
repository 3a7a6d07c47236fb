import { useTheme } from '../../theme/ThemeProvider';
import { Gradient } from './Gradient';

/** The wash behind Connect and now playing. Only `textMain` may sit on it. */
export function AmbientGradient() {
  const { colors } = useTheme();
  return (
    <Gradient
      stops={[{ color: colors.ambientFrom }, { color: colors.ambientTo }]}
    />
  );
}
