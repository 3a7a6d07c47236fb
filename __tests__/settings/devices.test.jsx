import { act, screen } from '@testing-library/react-native';
import SettingsScreen from '../../src/screens/SettingsScreen';
import { createTestServices } from '../../test/app/createTestServices';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderWithServices } from '../../test/app/renderWithServices';

const DAY_MS = 24 * 60 * 60_000;

const idOf = ({ state }, name) =>
  state.profiles.find(profile => profile.name === name).id;
const button = name => screen.queryByRole('button', { name });

describe("the owner's list", () => {
  async function listWithTablet() {
    const { server } = await renderWithServices(<SettingsScreen />);
    server.state.isPairingOpen = true;
    await createTestServices({ server, profile: 'Sam' });
    const tablet = Object.assign(server.state.devices[1], { name: 'SM-X200' });
    await tap('Connected devices');
    return { server, tablet };
  }

  test('shows who last used a device', async () => {
    await listWithTablet();
    expect(await screen.findByText(/Last used by Sam/)).toBeOnTheScreen();
  });

  test('renames a device, and leaves a tie that was set meanwhile', async () => {
    const { server, tablet } = await listWithTablet();
    await tap('Edit SM-X200');
    tablet.profileIds = [idOf(server, 'Sam')];
    await fill('Name', "Sam's tablet");
    await tap('Save device');
    await screen.findByText("Sam's tablet");
    expect(tablet.profileIds).toEqual([idOf(server, 'Sam')]);
  });

  test('ties a device to a profile', async () => {
    await listWithTablet();
    await tap('Edit SM-X200');
    await tap('All profiles', 'switch');
    await tap('Sam', 'checkbox');
    await tap('Save device');
    expect(await screen.findByText(/Only Sam/)).toBeOnTheScreen();
  });
});

describe('a tied device', () => {
  async function tieTo({ server, services }, profileId) {
    server.state.devices[0].profileIds = [profileId];
    await act(() => services.profiles.refresh());
  }

  test('with no owner among its profiles offers no editing', async () => {
    const phone = await renderApp({ profile: null });
    await tieTo(phone, idOf(phone.server, 'Sam'));
    expect(button('Sam')).toBeOnTheScreen();
    expect(button('Edit profiles')).toBeNull();
  });

  test('whose last profile is gone is not asked to become the owner', async () => {
    await tieTo(await renderApp({ profile: null }), 'deleted');
    await screen.findByText('No profiles on this device');
    expect(screen.queryByText('Make your profile')).toBeNull();
  });

  /** A phone that Sam was taken off while it held progress of Sam's. */
  async function afterSamLeft() {
    const phone = await createTestServices({ profile: 'Sam' });
    const { server, services } = phone;
    const [{ id: itemId }] = server.state.items;
    server.fail(500, { only: 'PUT /progress' });
    await services.progress.report({ itemId, positionSec: 600 });
    await tieTo(phone, idOf(server, 'Robin'));
    return { ...phone, itemId, profileId: idOf(server, 'Sam') };
  }

  test('hands in the unsent progress of a profile that was taken off it', async () => {
    const { server, services, itemId, profileId } = await afterSamLeft();
    await services.progress.sync();
    expect(server.state.progress).toContainEqual(
      expect.objectContaining({ profileId, itemId, positionSec: 600 }),
    );
  });

  test('gives that progress up once it has been refused for a month', async () => {
    const { server, services, platform, profileId } = await afterSamLeft();
    server.fail(403, { only: 'PUT /profiles/:id/progress' });
    const now = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 31 * DAY_MS);
    await services.progress.sync().finally(() => now.mockRestore());
    expect(platform.keyValue.keys().join()).not.toContain(profileId);
  });

  test('offers its owner no way to add a device or a profile', async () => {
    const phone = await renderWithServices(<SettingsScreen />);
    await tieTo(phone, idOf(phone.server, 'Robin'));
    await act(() => phone.services.pairing.refreshServer());
    expect(button('Add a device')).toBeNull();
    expect(button('Add profile')).toBeNull();
  });
});
