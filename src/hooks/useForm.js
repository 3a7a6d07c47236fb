import { useRef, useState } from 'react';
import { changesBetween } from '../utils/changesBetween';

const WHOLE_FORM = '';

function firstErrorOfEachField(issues) {
  const errors = {};
  for (const { path, message } of issues) {
    const name = path[0] ?? WHOLE_FORM;
    errors[name] = errors[name] ?? message;
  }
  return errors;
}

/**
 * A form checked by a zod `schema`. `onSubmit` gets the parsed values; what it
 * throws shows as `formError`, or under `refusalField` if one is named.
 * A form that `isEditing` something saved gives it only those that were changed,
 * so that it never undoes what another phone has changed meanwhile.
 *
 * Spread `field(name)` on a Field: Return then moves to the next field, in the
 * order of `initialValues`, and submits from the last.
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  isEditing = false,
  refusalField = WHOLE_FORM,
}) {
  const [values, setValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A code field changes its value and submits in one event, before any render.
  const latest = useRef({ values: initialValues, isSubmitting: false }).current;
  const inputs = useRef({}).current;
  const names = Object.keys(initialValues);

  function setError(name, message) {
    setErrors(current => ({
      ...current,
      [WHOLE_FORM]: undefined,
      [name]: message,
    }));
  }

  function setValue(name, value) {
    latest.values = { ...latest.values, [name]: value };
    setValues(latest.values);
    setError(name, undefined);
  }

  async function send(entered, parsed) {
    latest.isSubmitting = true;
    setIsSubmitting(true);
    try {
      const saved = isEditing && schema.safeParse(savedValues).data;
      await onSubmit(saved ? changesBetween(saved, parsed) : parsed);
      setSavedValues(entered);
    } catch (error) {
      setError(refusalField, error.message);
    } finally {
      latest.isSubmitting = false;
      setIsSubmitting(false);
    }
  }

  async function submit() {
    if (latest.isSubmitting) {
      return;
    }
    const result = schema.safeParse(latest.values);
    const found = firstErrorOfEachField(result.error?.issues ?? []);
    setErrors(found);
    if (result.success) {
      await send(latest.values, result.data);
    } else {
      // In a long form the field may be out of view, and Save would seem to do
      // nothing.
      inputs[names.find(name => found[name])]?.focus();
    }
  }

  function field(name) {
    const laterNames = names.slice(names.indexOf(name) + 1);
    return {
      ref: input => {
        inputs[name] = input;
      },
      value: values[name],
      error: errors[name],
      onChangeText: text => setValue(name, text),
      returnKeyType: laterNames.length > 0 ? 'next' : 'done',
      // The keyboard stays up on the way to the next field.
      submitBehavior: laterNames.length > 0 ? 'submit' : 'blurAndSubmit',
      onSubmitEditing() {
        const next = laterNames.map(later => inputs[later]).find(Boolean);
        return next ? next.focus() : submit();
      },
    };
  }

  const isChanged = JSON.stringify(values) !== JSON.stringify(savedValues);
  return {
    field,
    values,
    setValue,
    errors,
    setError,
    formError: errors[WHOLE_FORM],
    submit,
    isSubmitting,
    // False while saving, so that `onSubmit` can leave the screen unasked.
    isDirty: isChanged && !isSubmitting,
  };
}
