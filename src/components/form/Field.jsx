import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { BareInput } from './BareInput';
import { Labelled } from './Labelled';

/** Spread on a Field that takes a host name or a web address. */
export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** A labelled text input with its `error` or `hint` beneath. Other props go to the input. */
export function Field({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingEdge = isFocused ? colors.brand : colors.fieldEdge;
  const edge = error ? colors.negative : restingEdge;

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <BareInput
        label={label}
        accessibilityHint={error ?? hint}
        // iOS brings a long text above the keyboard only if it doesn't scroll itself.
        scrollEnabled={!inputProps.multiline}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          {
            backgroundColor: colors.raised,
            borderColor: edge,
            outlineColor: edge,
          },
          isFocused && styles.focused,
          inputProps.multiline && styles.tall,
        ]}
        {...inputProps}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  focused: { outlineWidth: 1 },
  tall: { minHeight: 120, textAlignVertical: 'top' },
});
