import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AboveKeyboard } from '../../../src/components/form/AboveKeyboard';

const WINDOW = { x: 0, y: 0, width: 390, height: 800 };
const SYSTEM_BARS_HEIGHT = 72;

const form = () => screen.getByTestId('form');

const report = (event, coveredHeight) =>
  act(async () =>
    DeviceEventEmitter.emit(event, {
      endCoordinates: { screenY: WINDOW.height - coveredHeight },
    }),
  );

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<AboveKeyboard testID="form" />);
  await act(async () =>
    fireEvent(form(), 'layout', {
      persist() {},
      nativeEvent: { layout: WINDOW },
    }),
  );
  await report('keyboardDidShow', 300);
});

test("a form ends above Android's keyboard", () => {
  expect(form()).toHaveStyle({ paddingBottom: 300 });
});

test("no gap is left once Android's keyboard has closed", async () => {
  await report('keyboardDidHide', SYSTEM_BARS_HEIGHT);
  expect(form()).toHaveStyle({ paddingBottom: 0 });
});
