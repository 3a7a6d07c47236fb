import { act, screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const openPicker = server => renderApp({ server, profile: null });

async function editAsOwner() {
  const app = await openPicker();
  await tap('Edit profiles');
  await fill('PIN', OWNER_PIN);
  return app;
}

const expectHome = async () =>
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();

const expectAlert = async text =>
  expect(await screen.findByRole('alert')).toHaveTextContent(text);

test('a profile with no PIN opens on a tap', async () => {
  await openPicker();
  await tap('Sam');
  await expectHome();
});

test('a locked profile opens on the last digit of its PIN', async () => {
  await openPicker();
  await tap('Robin, locked');
  await fill('PIN', OWNER_PIN);
  await expectHome();
});

test('a wrong PIN clears the cells and says so', async () => {
  await openPicker();
  await tap('Robin, locked');
  await fill('PIN', '0000');
  await expectAlert("That PIN isn't right.");
  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
});

test('a profile that has just been given a PIN asks for it', async () => {
  const { server } = await openPicker();
  server.state.profiles[1].pin = '7777';
  await tap('Sam');
  await fill('PIN', '7777');
  await expectHome();
});

test('the app starts with no server, PIN included', async () => {
  const { restart, server, services } = await openPicker();
  await act(() =>
    services.profiles.authorize(server.state.profiles[0], OWNER_PIN),
  );
  server.fail('unreachable');
  await restart();
  await tap('Robin, locked');
  await fill('PIN', OWNER_PIN);
  await expectHome();
});

test('a failing server shows a retry row over the stored profiles', async () => {
  const { restart, server } = await openPicker();
  server.fail(500);
  await restart();
  await expectAlert(/ran into a problem/);
  expect(screen.getByRole('button', { name: 'Sam' })).toBeOnTheScreen();
});

test('the first person on a new server becomes its owner', async () => {
  const { server } = await openPicker(createFakeServer({ profiles: [] }));
  await fill('Name', 'Noor');
  await fill('PIN', '2580');
  await tap('Create profile');
  await expectHome();
  expect(server.state.profiles).toMatchObject([
    { name: 'Noor', isOwner: true },
  ]);
});

test('the owner cannot be made without a PIN', async () => {
  await openPicker(createFakeServer({ profiles: [] }));
  await fill('Name', 'Noor');
  await tap('Create profile');
  await expectAlert('A PIN has 4 digits.');
});

test("editing stays shut without the owner's PIN", async () => {
  await openPicker();
  await tap('Edit profiles');
  await fill('PIN', '0000');
  await tap('Dismiss');
  expect(screen.queryByRole('button', { name: 'Add profile' })).toBeNull();
});

test('an added profile shows at once', async () => {
  await editAsOwner();
  await tap('Add profile');
  await fill('Name', 'Ada');
  await tap('Ask for a PIN', 'switch');
  await fill('New PIN', '1357');
  await tap('Save profile');
  await tap('Done');
  expect(screen.getByRole('button', { name: 'Ada, locked' })).toBeOnTheScreen();
});

test('a new name and picture leave the PIN as it was', async () => {
  const { server } = await editAsOwner();
  await tap('Edit Robin');
  await fill('Name', 'Rob');
  await tap('cat', 'radio');
  await tap('Save profile');
  await screen.findByRole('button', { name: 'Edit Rob' });
  expect(server.state.profiles[0]).toMatchObject({
    avatar: 'cat',
    pin: OWNER_PIN,
  });
});

test('switching the PIN off removes it', async () => {
  const server = createFakeServer();
  server.state.profiles[1].pin = '7777';
  await openPicker(server);
  await tap('Edit profiles');
  await fill('PIN', OWNER_PIN);
  await tap('Edit Sam');
  await tap('Ask for a PIN', 'switch');
  await tap('Save profile');
  await tap('Done');
  expect(server.state.profiles[1].pin).toBeNull();
});

test('a failed save says so and keeps what was typed', async () => {
  const { server } = await editAsOwner();
  await tap('Edit Sam');
  await fill('Name', 'Samira');
  server.fail(500);
  await tap('Save profile');
  await expectAlert(/ran into a problem/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira');
});

test('deleting names what is lost before the profile goes', async () => {
  await editAsOwner();
  await tap('Edit Sam');
  await tap('Delete profile');
  expect(screen.getByText(/history, favorites, playlists/)).toBeOnTheScreen();
  await tap('Delete Sam');
  await tap('Done');
  expect(screen.queryByRole('button', { name: 'Sam' })).toBeNull();
});

test('the last owner cannot be deleted', async () => {
  await editAsOwner();
  await tap('Edit Robin');
  expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
});
