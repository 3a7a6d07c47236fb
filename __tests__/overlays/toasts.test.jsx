import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { ToastHost } from '../../src/overlays/ToastHost';
import { showToast } from '../../src/stores/toasts';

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

test('a toast shows above the keyboard', async () => {
  const stage = screen.getByTestId('toasts');
  const layout = { y: 0, height: 800 };
  await act(async () => {
    await stage.props.onLayout({ persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500 },
    });
  });
  expect(stage).toHaveStyle({ paddingBottom: 300 });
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
