import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fill, tap } from '../test/app/gestures';
import { renderApp } from '../test/app/renderApp';
import { renderWithServices } from '../test/app/renderWithServices';

test('signing out returns to Connect', async () => {
  await renderApp({ profile: null });
  await tap('Use another server');
  await tap('Sign out');
  expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
});

test('a screen that fails to draw offers a fresh start', async () => {
  // React reports the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) {
      throw new Error('Broken');
    }
    return <Text>Mended</Text>;
  }
  await renderWithServices(<Fragile />);

  isBroken = false;
  await tap('Start again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});

test('a 401 behind the PIN sheet takes the sheet away', async () => {
  const { server } = await renderApp({ profile: null });
  await tap('Robin, locked');
  server.state.devices = [];
  await fill('PIN', '1234');
  await screen.findByText('Welcome home');
  expect(screen.queryByLabelText('PIN')).toBeNull();
});
