import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createTestServices } from './createTestServices';

async function show(services) {
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

/**
 * Renders the whole app. It takes and gives what `createTestServices` does;
 * `await restart()` also renders the app afresh.
 */
export async function renderApp(options) {
  const phone = await createTestServices(options);
  await show(phone.services);

  function restart() {
    screen.unmount();
    return show(phone.restart());
  }

  return { ...phone, restart };
}
