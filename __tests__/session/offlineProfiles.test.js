import { OWNER_PIN } from '../../dev/fake/seed';
import { createTestServices } from '../../test/app/createTestServices';

/** Robin and then Sam have used the phone; it now starts with no server. */
async function startOffline() {
  const phone = await createTestServices();
  const [robin, sam] = phone.services.session.get().profiles;
  await phone.services.profiles.open(sam);
  phone.services.profiles.close();
  phone.server.fail('unreachable');
  return { ...phone, ...phone.restart(), robin, sam };
}

async function guessWrong({ profiles, robin }, times) {
  for (let guess = 0; guess < times; guess += 1) {
    await expect(profiles.open(robin, '0000')).rejects.toMatchObject({
      status: 403,
    });
  }
}

async function reconnect({ server, transport }) {
  server.recover();
  await transport.confirm();
}

afterEach(() => jest.useRealTimers());

test('a PIN that was accepted online opens the profile offline', async () => {
  const { profiles, robin, session } = await startOffline();
  await profiles.open(robin, OWNER_PIN);
  expect(session.get().profile.name).toBe('Robin');
});

test('the PIN itself is not stored', async () => {
  const { platform } = await startOffline();
  expect(await platform.secrets.get('pinVerifiers')).not.toContain(
    `"${OWNER_PIN}"`,
  );
});

test('a profile never opened on this phone stays locked offline', async () => {
  const { services, server } = await createTestServices({ profile: null });
  server.fail('unreachable');
  const [robin] = services.session.get().profiles;
  await expect(services.profiles.open(robin, OWNER_PIN)).rejects.toThrow(
    'Open this profile once while your server is in reach',
  );
});

test('five wrong PINs lock the profile, across a restart', async () => {
  const phone = await startOffline();
  await guessWrong(phone, 5);
  await expect(
    phone.restart().profiles.open(phone.robin, OWNER_PIN),
  ).rejects.toThrow('Too many wrong PINs. Try again in 1 min.');
});

test('another wrong PIN after the lockout doubles it', async () => {
  jest.useFakeTimers();
  const phone = await startOffline();
  await guessWrong(phone, 5);
  await jest.advanceTimersByTimeAsync(60_000);
  await guessWrong(phone, 1);
  await expect(phone.profiles.open(phone.robin, OWNER_PIN)).rejects.toThrow(
    '2 min',
  );
});

test("a lockout from when the phone's clock was a month ahead does not last a month", async () => {
  jest.useFakeTimers();
  const phone = await startOffline();
  await guessWrong(phone, 5);
  jest.setSystemTime(Date.now() - 30 * 24 * 60 * 60_000);
  await phone.profiles.open(phone.robin, OWNER_PIN);
  expect(phone.session.get().profile.name).toBe('Robin');
});

test('a profile opened offline gets its session when the server is back', async () => {
  const phone = await startOffline();
  await phone.profiles.open(phone.robin, OWNER_PIN);
  await reconnect(phone);
  await expect(phone.client.get('home')).resolves.toHaveProperty('rows');
});

test('a PIN that was changed meanwhile closes the profile, at the cost of one guess', async () => {
  const phone = await startOffline();
  await phone.profiles.open(phone.robin, OWNER_PIN);
  phone.server.state.profiles[0].pin = '9999';
  await reconnect(phone);
  await Promise.allSettled([
    phone.client.get('home'),
    phone.client.get('library'),
  ]);

  expect(phone.session.get().profile).toBeNull();
  expect(phone.server.state.profiles[0].wrongPins).toBe(1);
});

test('a PIN that the server has refused no longer works offline', async () => {
  const phone = await startOffline();
  phone.server.state.profiles[0].pin = '9999';
  await reconnect(phone);
  await expect(phone.profiles.open(phone.robin, OWNER_PIN)).rejects.toThrow();

  phone.server.fail('unreachable');
  await expect(phone.profiles.open(phone.robin, OWNER_PIN)).rejects.toThrow(
    'in reach',
  );
});

test('a restart before the server has seen the PIN asks for it again', async () => {
  const phone = await startOffline();
  await phone.profiles.open(phone.robin, OWNER_PIN);
  expect(phone.restart().session.get().profile).toBeNull();
});

test('a profile that the server has closed returns to the picker', async () => {
  const { services, server } = await createTestServices();
  server.state.devices[0].profileId = null;
  await expect(services.client.get('home')).rejects.toMatchObject({
    status: 403,
  });
  expect(services.session.get().profile).toBeNull();
});
