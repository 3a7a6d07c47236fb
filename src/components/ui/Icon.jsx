import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize } from '../../theme/tokens';

/**
 * Draws a Lucide icon in a colour token. Import each icon from its own file,
 * as in `lucide-react-native/icons/play`: the package's root makes Metro
 * bundle all of them.
 */
export function Icon({
  icon: Glyph,
  size = iconSize.regular,
  color = 'textMain',
  filled = false,
  strokeWidth = 1.8,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
