import { createHmac } from 'node:crypto';
import { OWNER_PIN } from '../../dev/fake/seed';
import { createTestServices } from '../../test/app/createTestServices';
import { settle } from '../../test/app/watch';

const NEW_PIN = '9753';
const OPEN_IT_ONCE = 'Open this profile once while your server is in reach';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A phone on which Robin has been, and Sam is now. */
async function sharedPhone() {
  const phone = await createTestServices();
  const [robin, sam] = phone.server.state.profiles;
  await phone.services.profiles.open(sam);
  await settle();

  async function browse() {
    await phone.services.client.get('home');
    await settle();
  }

  function openRobinOffline(pin) {
    phone.server.fail('unreachable');
    const { profiles, session } = phone.restart();
    return profiles.open(session.get().profiles[0], pin);
  }

  return { ...phone, robin, browse, openRobinOffline };
}

describe('after a PIN was changed elsewhere, and another profile browsed', () => {
  async function afterChange() {
    const phone = await sharedPhone();
    phone.robin.pin = NEW_PIN;
    await phone.browse();
    return phone;
  }

  test('the old PIN does not open the profile offline', async () => {
    const phone = await afterChange();
    await expect(phone.openRobinOffline(OWNER_PIN)).rejects.toThrow(
      OPEN_IT_ONCE,
    );
  });

  test('the new PIN is not called wrong', async () => {
    const phone = await afterChange();
    await expect(phone.openRobinOffline(NEW_PIN)).rejects.toThrow(OPEN_IT_ONCE);
  });

  test('the new PIN works offline once the server has accepted it', async () => {
    const phone = await afterChange();
    await phone.services.profiles.open(phone.robin, NEW_PIN);
    await expect(phone.openRobinOffline(NEW_PIN)).resolves.toBeUndefined();
  });
});

test('an open profile closes when the phone hears that its PIN has changed', async () => {
  const { server, services } = await createTestServices();
  server.state.profiles[0].pin = NEW_PIN;
  await services.profiles.refresh();
  expect(services.session.get().profile).toBeNull();
});

test('an owner who changes their own PIN stays in their profile', async () => {
  const { profiles, session } = (await createTestServices()).services;
  await settle();
  await profiles.update(session.get().profile.id, { pin: NEW_PIN });
  await settle();
  expect(session.get().profile.name).toBe('Robin');
});

test("setting the phone's clock ahead buys twenty guesses at most", async () => {
  const phone = await sharedPhone();
  for (const pin of Array(20).fill('0000')) {
    await Promise.allSettled([phone.openRobinOffline(pin)]);
    jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  }
  await expect(phone.openRobinOffline(OWNER_PIN)).rejects.toThrow(OPEN_IT_ONCE);
});

test('a PIN that was set on this phone works offline', async () => {
  const phone = await sharedPhone();
  await phone.services.profiles.open(phone.robin, OWNER_PIN);
  await phone.services.profiles.update(phone.robin.id, { pin: NEW_PIN });
  await expect(phone.openRobinOffline(NEW_PIN)).resolves.toBeUndefined();
});

test('a lockout that began on another phone holds offline', async () => {
  const phone = await sharedPhone();
  phone.robin.lockedUntil = new Date(Date.now() + 8 * 60_000).toISOString();
  await phone.browse();
  await expect(phone.openRobinOffline(OWNER_PIN)).rejects.toThrow(
    'Try again in 8 min',
  );
});

test('going offline does not end a lockout that began on this phone', async () => {
  const phone = await sharedPhone();
  for (const pin of Array(5).fill('0000')) {
    await Promise.allSettled([phone.services.profiles.open(phone.robin, pin)]);
  }
  await expect(phone.openRobinOffline(OWNER_PIN)).rejects.toThrow(
    'Too many wrong PINs',
  );
});

describe("a verifier that version 0.1 stored under the profile's id", () => {
  async function upgradedPhone() {
    const phone = await sharedPhone();
    const salt = '00112233445566778899aabbccddeeff';
    const digest = createHmac('sha256', Buffer.from(salt, 'hex'))
      .update(OWNER_PIN)
      .digest('hex');
    await phone.platform.secrets.set(
      'pinVerifiers',
      JSON.stringify({ [phone.robin.id]: { salt, digest, failures: 0 } }),
    );
    return phone;
  }

  test('works before the phone has reached the server', async () => {
    const phone = await upgradedPhone();
    await expect(phone.openRobinOffline(OWNER_PIN)).resolves.toBeUndefined();
  });

  test('works afterwards, while the PIN is the same', async () => {
    const phone = await upgradedPhone();
    await phone.services.profiles.refresh();
    await expect(phone.openRobinOffline(OWNER_PIN)).resolves.toBeUndefined();
  });

  test('ends if the PIN was changed before the upgrade', async () => {
    const phone = await upgradedPhone();
    phone.robin.pin = NEW_PIN;
    phone.server.state.devices[0].openedProfileIds = [];
    await phone.services.profiles.refresh();
    await expect(phone.openRobinOffline(OWNER_PIN)).rejects.toThrow(
      OPEN_IT_ONCE,
    );
  });
});
