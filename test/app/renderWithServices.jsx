import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../src/AppProviders';
import { createTestServices } from './createTestServices';

/**
 * Renders one element inside the app's providers, navigation container and
 * overlay hosts. It takes and gives what `createTestServices` does.
 */
export async function renderWithServices(element, options) {
  const phone = await createTestServices(options);
  const wrapper = ({ children }) => (
    <AppProviders services={phone.services}>{children}</AppProviders>
  );
  render(element, { wrapper });
  await act(async () => {});
  return phone;
}
