import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const makeKit = () => ({
  id: randomUUID(),
  name: 'Kit',
  avatar: 'lamp',
  isOwner: false,
  ageLimit: 7,
});

/** The picker of a tablet on which Kit, who is seven, was last. Sam has no PIN and no limits. */
async function afterKit() {
  const server = createFakeServer();
  server.state.profiles.push(makeKit());
  const app = await renderApp({ server, profile: 'Kit' });
  const tablet = {
    ...app,
    openName: () => tablet.services.session.get().profile?.name,
    isPaired: () => tablet.services.session.get().server !== null,
    toPicker: () => act(async () => tablet.services.profiles.close()),
    async restartOffline() {
      server.fail('unreachable');
      tablet.services = await app.restart();
    },
  };
  await tablet.toPicker();
  return tablet;
}

async function openSam(pin) {
  await tap('Sam, locked');
  await fill('PIN', pin);
}

/** The same, once an owner's PIN has been used on it, and with no server. */
async function offlineAfterKit(prepare) {
  const tablet = await afterKit();
  await prepare?.(tablet);
  await openSam(OWNER_PIN);
  await tablet.toPicker();
  await tap('Kit');
  await tablet.toPicker();
  await tablet.restartOffline();
  return tablet;
}

async function leaveServer() {
  await tap('Use another server');
  await tap('Sign out');
}

const expectAlert = async text =>
  expect(await screen.findByRole('alert')).toHaveTextContent(text);

describe('a less limited profile with no PIN', () => {
  test('does not open with a tap', async () => {
    const tablet = await afterKit();
    await tablet.restartOffline();
    await tap(/^Sam/);
    expect(tablet.openName()).toBeUndefined();
  });

  test('stays locked offline if all that it has more is one ticked title', async () => {
    const tablet = await offlineAfterKit(({ server, services }) => {
      const { profiles, items } = server.state;
      const picks = { [items[0].id]: { isAllowed: true, upToAge: 0 } };
      Object.assign(profiles[1], { ageLimit: 7, picks });
      return act(services.profiles.refresh);
    });
    await tap(/^Sam/);
    expect(tablet.openName()).toBeUndefined();
  });

  test("opens with an owner's PIN", async () => {
    const tablet = await afterKit();
    await openSam(OWNER_PIN);
    expect(tablet.openName()).toBe('Sam');
  });

  test("opens offline with an owner's PIN that the tablet has seen", async () => {
    const tablet = await offlineAfterKit();
    await openSam(OWNER_PIN);
    expect(tablet.openName()).toBe('Sam');
  });

  test('opens offline that way on a tablet that lists no owner', async () => {
    const tablet = await offlineAfterKit(({ server, services }) => {
      const listed = services.session.get().profiles.slice(1);
      server.route('GET /profiles', 'device', () => listed);
      return act(services.profiles.refresh);
    });
    await openSam(OWNER_PIN);
    expect(tablet.openName()).toBe('Sam');
  });

  test('locks after five wrong tries offline', async () => {
    await offlineAfterKit();
    await tap('Sam, locked');
    for (const pin of [...Array(5).fill('0000'), OWNER_PIN]) {
      await fill('PIN', pin);
    }
    await expectAlert(/Too many wrong PINs/);
  });

  test('stays locked after an owner has edited profiles on the tablet', async () => {
    await afterKit();
    await tap('Edit profiles');
    await fill('PIN', OWNER_PIN);
    await tap('Done');
    await openSam('0000');
    await expectAlert("That PIN isn't right.");
  });

  test("stays locked once the child's profile is gone, as after a restore", async () => {
    const tablet = await afterKit();
    tablet.server.state.profiles.pop();
    await act(tablet.services.profiles.refresh);
    await tap(/^Sam/);
    expect(tablet.openName()).toBeUndefined();
  });

  test("asks for an owner's PIN where only the server knows who was last", async () => {
    const { server } = await renderApp({ profile: null });
    const kit = makeKit();
    server.state.profiles.push(kit);
    server.state.devices[0].lastProfileId = kit.id;
    await tap('Sam');
    expect(await screen.findByText("Enter an owner's PIN")).toBeOnTheScreen();
  });
});

describe('leaving the server', () => {
  test('erases nothing without a PIN', async () => {
    const tablet = await afterKit();
    await leaveServer();
    expect(tablet.isPaired()).toBe(true);
  });

  test("erases nothing from the child's own Settings", async () => {
    const tablet = await afterKit();
    await tap('Kit');
    await tap('Menu');
    await tap(/^Settings/);
    await tap('Sign out of this server');
    await tap('Sign out');
    expect(tablet.isPaired()).toBe(true);
  });

  test("takes an owner's PIN, and ends the token", async () => {
    const tablet = await afterKit();
    await leaveServer();
    await fill('PIN', OWNER_PIN);
    expect([tablet.isPaired(), tablet.server.state.devices]).toEqual([
      false,
      [],
    ]);
  });

  test("works offline with an owner's PIN that the tablet has seen", async () => {
    const tablet = await offlineAfterKit();
    await leaveServer();
    await fill('PIN', OWNER_PIN);
    expect(tablet.isPaired()).toBe(false);
  });

  test('says what to do when the server is gone and no PIN can be checked', async () => {
    const tablet = await afterKit();
    await tablet.restartOffline();
    await leaveServer();
    await fill('PIN', OWNER_PIN);
    await expectAlert(/gone for good, remove this app and install it again/);
  });
});
