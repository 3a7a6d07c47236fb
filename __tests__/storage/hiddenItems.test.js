import { createFakeServer } from '../../dev/fakeServer';
import { fetchItem } from '../../src/api/items';
import { createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

const RECONNECT_MS = 30_000;
const TWO_MONTHS_MS = 60 * 24 * 60 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A child's phone, which does something offline with a film that is hidden when it gets back. */
async function hiddenAfter(actOffline, refusedCall) {
  const server = createFakeServer();
  server.state.profiles[1].ageLimit = 7;
  const phone = await createDownloadingPhone({ server, profile: 'Sam' });
  const film = phone.itemNamed('Harbour Lights');
  server.fail('unreachable');
  await phone.services.transport.confirm();
  await actOffline(phone.services, film.id);
  server.recover();
  film.isForbidden = true;
  server.fail(404, { only: refusedCall(film.id) });
  await settle(RECONNECT_MS);
  return {
    ...phone,
    film,
    async restartMonthsLater() {
      jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
      const services = phone.restart();
      await settle(RECONNECT_MS);
      return services;
    },
    async showAgain({ client }) {
      film.isForbidden = false;
      server.recover();
      await client.get('home');
      await settle();
      return fetchItem(client, film.id);
    },
  };
}

const hiddenAfterPlaying = () =>
  hiddenAfter(
    ({ progress }, itemId) => progress.report({ itemId, positionSec: 600 }),
    () => 'PUT /progress',
  );

test('progress in a hidden film is saved as soon as the film is shown again', async () => {
  const phone = await hiddenAfterPlaying();
  const { progress } = await phone.showAgain(phone.services);
  expect(progress?.positionSec).toBe(600);
});

test('it waits for months, if that is how long the film is hidden', async () => {
  const phone = await hiddenAfterPlaying();
  const { progress } = await phone.restartMonthsLater();
  expect(progress.queuedFor(phone.film.id)?.positionSec).toBe(600);
});

test('it is given up after that long if the film has been erased', async () => {
  const phone = await hiddenAfterPlaying();
  const { state } = phone.server;
  state.items = state.items.filter(item => item !== phone.film);
  const { progress } = await phone.restartMonthsLater();
  expect(progress.queuedFor(phone.film.id)).toBeUndefined();
});

test('a favorite that was made offline waits for its film too', async () => {
  const phone = await hiddenAfter(
    ({ favorites }, itemId) => favorites.save(itemId, true),
    itemId => `PUT /favorites/${itemId}`,
  );
  const { isFavorite } = await phone.showAgain(phone.services);
  expect(isFavorite).toBe(true);
});
