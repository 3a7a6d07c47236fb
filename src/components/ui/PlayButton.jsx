import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { Disc } from './Disc';
import { Icon } from './Icon';

/** The filled pill that starts playback, with its small inverted disc. */
export function PlayButton({ label = 'Play', style, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <Button
      label={label}
      glyph={
        <Disc size={28} fill={colors.onBrand}>
          <Icon icon={Play} size={13} color="brand" filled />
        </Disc>
      }
      style={[styles.pill, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  pill: { gap: 10, paddingLeft: 9 },
});
