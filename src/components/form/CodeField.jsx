import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { maxFontScale, textStyles } from '../../theme/type';
import { Labelled } from './Labelled';

const NOT_IN_CODE = { numeric: /\D/g, alphanumeric: /[^A-Z\d]/g };

/**
 * One cell a character, for a PIN (`type` 'numeric') or a pairing code
 * ('alphanumeric', in capitals). Its ref has `clear`, `focus` and `setValue`.
 */
export function CodeField({
  ref,
  label,
  length,
  type = 'numeric',
  secret = false,
  autoFocus = false,
  disabled = false,
  error,
  hint,
  onChangeText,
  onFilled,
  style,
}) {
  const { colors, isDark } = useTheme();
  const cells = useRef(null);

  // The library drops a whole paste that has a space or a dash in it.
  function setValue(text) {
    cells.current?.setValue(text.toUpperCase().replace(NOT_IN_CODE[type], ''));
  }

  useImperativeHandle(ref, () => ({
    setValue,
    clear: () => cells.current?.clear(),
    focus: () => cells.current?.focus(),
  }));

  const cell = {
    backgroundColor: colors.raised,
    borderColor: error ? colors.negative : colors.fieldEdge,
  };

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <OtpInput
        ref={cells}
        numberOfDigits={length}
        type={type}
        secureTextEntry={secret}
        autoFocus={autoFocus}
        disabled={disabled}
        focusColor={colors.brand}
        hideStick
        onTextChange={onChangeText}
        onFilled={onFilled}
        textProps={{
          'aria-hidden': true,
          maxFontSizeMultiplier: maxFontScale.compact,
        }}
        textInputProps={{
          'aria-label': label,
          onChangeText: setValue,
          maxLength: undefined,
          autoCapitalize: 'characters',
          autoCorrect: false,
          autoComplete: 'off',
          caretHidden: true,
          keyboardAppearance: isDark ? 'dark' : 'light',
          style: styles.input,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: [styles.cell, cell],
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: {
            ...textStyles.headingMedium,
            color: colors.textMain,
          },
        }}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  cell: { flex: 1, height: 56, borderRadius: radius.card },
  focusedCell: { borderWidth: 2 },
  // Screen readers skip a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
});
