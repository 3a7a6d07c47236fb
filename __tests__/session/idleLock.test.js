import { IDLE_LIMIT_MS } from '../../src/session/createIdleLock';
import { createTestServices } from '../../test/app/createTestServices';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const whoIsIn = services => services.session.get().profile?.name;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a profile with a PIN locks when the phone is left alone', async () => {
  const { services } = await createTestServices();
  await pass(IDLE_LIMIT_MS);
  expect(whoIsIn(services)).toBeUndefined();
});

test('a profile with no PIN stays open', async () => {
  const { services } = await createTestServices({ profile: 'Sam' });
  await pass(2 * IDLE_LIMIT_MS);
  expect(whoIsIn(services)).toBe('Sam');
});

test('a touch starts the wait afresh', async () => {
  const { services } = await createTestServices();
  await pass(IDLE_LIMIT_MS * 0.9);
  services.idleLock.noteTouch();
  await pass(IDLE_LIMIT_MS * 0.9);
  expect(whoIsIn(services)).toBe('Robin');
});

test('the wait begins only when a long film ends', async () => {
  const { services } = await createTestServices();
  const release = services.idleLock.hold();
  await pass(4 * IDLE_LIMIT_MS);
  release();
  await pass(IDLE_LIMIT_MS / 2);
  expect(whoIsIn(services)).toBe('Robin');
  await pass(IDLE_LIMIT_MS / 2);
  expect(whoIsIn(services)).toBeUndefined();
});

test('a quick restart keeps the profile open', async () => {
  const { restart } = await createTestServices();
  expect(whoIsIn(restart())).toBe('Robin');
});

test('a start on the next day asks for the PIN', async () => {
  const { restart } = await createTestServices();
  jest.setSystemTime(Date.now() + 48 * IDLE_LIMIT_MS);
  expect(whoIsIn(restart())).toBeUndefined();
});
