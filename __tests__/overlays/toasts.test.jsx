import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../src/overlays/ToastHost';
import { showToast } from '../../src/overlays/toasts';

const wait = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});
afterEach(() => jest.useRealTimers());

test('a toast leaves by itself', () => {
  act(() => showToast({ message: 'Saved' }));
  wait(2500);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a newer toast replaces a plain one', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => showToast({ message: 'Sent' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Sent');
});

test('a newer toast waits for one that offers Undo', () => {
  const undo = jest.fn();
  act(() => showToast({ message: 'Removed', undo }));
  act(() => showToast({ message: 'Sent' }));
  wait(4000);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('alert')).toHaveTextContent('Sent');
});
