import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this name, taps it, and lets the tap take effect. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}
