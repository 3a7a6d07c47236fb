import { act, fireEvent, screen } from '@testing-library/react-native';

// Each looks again after its wait. A timer may redraw the screen as a wait ends,
// and an event on an element that has gone is dropped without a word.

/** Waits for a control, and taps it. */
export async function tap(name, role = 'button') {
  await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

/** Waits for a field, and replaces its text. */
export async function fill(label, text) {
  await screen.findByLabelText(label);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Opens a screen from the avatar's menu. */
export async function openFromMenu(name) {
  await tap('Menu');
  await tap(name);
}
