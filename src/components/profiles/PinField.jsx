import { PIN_LENGTH } from '../../../contract/profiles';
import { CodeField } from '../form/CodeField';

/** The cells for a form's `pin`. Other props go to the CodeField. */
export function PinField({ form, label = 'PIN', ...codeProps }) {
  const { ref, error, onChangeText } = form.field('pin');
  return (
    <CodeField
      ref={ref}
      label={label}
      length={PIN_LENGTH}
      error={error}
      onChangeText={onChangeText}
      {...codeProps}
    />
  );
}
