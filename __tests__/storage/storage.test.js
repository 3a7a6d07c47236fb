import { createStorage } from '../../src/storage/createStorage';
import { createViewCache } from '../../src/storage/createViewCache';
import { createTestServices } from '../../test/app/createTestServices';
import { createFakeKeyValue } from '../../test/app/fakes/storage';

const OWNER = { serverId: 'den', profileId: 'robin' };

test('what an older version of the app stored reads as absent', () => {
  const storage = createStorage(createFakeKeyValue());
  storage.write({ name: 'home', version: 1 }, 'old shape');
  expect(storage.read({ name: 'home', version: 2 })).toBeUndefined();
});

test('damaged data reads as absent', () => {
  const keyValue = createFakeKeyValue();
  keyValue.set('home', '{"version":1,"val');
  expect(
    createStorage(keyValue).read({ name: 'home', version: 1 }),
  ).toBeUndefined();
});

test.each([
  ['count', { maxViews: 2, maxCharacters: 10_000 }],
  ['size', { maxViews: 10, maxCharacters: 300 }],
])('past the limit of %s, the stalest view goes', (_name, limits) => {
  const storage = createStorage(createFakeKeyValue());
  const restartedCache = () => createViewCache(storage, limits);
  for (const key of ['a', 'b', 'a', 'c']) {
    restartedCache().write(OWNER, key, 'x'.repeat(100));
  }
  const kept = ['a', 'b', 'c'].filter(key => restartedCache().read(OWNER, key));
  expect(kept).toEqual(['a', 'c']);
});

test("one profile never sees another's views or choices", async () => {
  const { services } = await createTestServices();
  const { views, profileValues, profiles, session } = services;
  views.write('home', "Robin's rows");
  profileValues.set('searches', ['presents']);
  await profiles.open(session.get().profiles[1]);

  expect(views.read('home')).toBeUndefined();
  expect(profileValues.get()).toEqual({});
});

test("a deleted profile's data leaves the phone", async () => {
  const { services, server, platform } = await createTestServices({
    profile: 'Sam',
  });
  services.views.write('home', "Sam's rows");
  const sam = server.state.profiles.pop();
  await services.profiles.refresh();

  expect(platform.keyValue.keys().join()).not.toContain(sam.id);
});

test('settings and choices outlast a restart', async () => {
  const { services, restart } = await createTestServices();
  services.settings.set('theme', 'peony');
  services.profileValues.set('sort', 'year');
  const { settings, profileValues } = restart();
  expect([settings.get().theme, profileValues.get().sort]).toEqual([
    'peony',
    'year',
  ]);
});
