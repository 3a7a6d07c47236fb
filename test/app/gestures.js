import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, and taps it. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for a field, and replaces its text. */
export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a screen from the avatar's menu. */
export async function openFromMenu(name) {
  await tap('Menu');
  await tap(name);
}
