import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { withOpacity } from '../../theme/themes';
import { layout } from '../../theme/tokens';
import { maxFontScale, textStyles } from '../../theme/type';

/** A text input in the theme's type and colours, with no box of its own. */
export function BareInput({ label, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.brand}
      selectionColor={withOpacity(colors.brandHalo, 0.6)}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale.content}
      style={[styles.input, { color: colors.textMain }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would push the text off centre on iOS.
  input: {
    minHeight: layout.controlHeight,
    fontFamily: textStyles.reading.fontFamily,
    fontSize: textStyles.reading.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
