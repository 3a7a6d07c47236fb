import { Text } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScale, textStyleOf } from '../../theme/type';

const TITLES = [
  'displayLarge',
  'displaySmall',
  'headingLarge',
  'headingMedium',
];

/**
 * All of the app's text. `variant` names a style in theme/type.js and `color`
 * a colour token. `compact` text grows less, for parts of a fixed height.
 */
export function Txt({
  variant = 'reading',
  color = 'textMain',
  align = 'left',
  compact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const growth = TITLES.includes(variant) ? 'title' : 'content';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale[compact ? 'compact' : growth]}
      style={[
        textStyleOf(variant, textProps.children),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
