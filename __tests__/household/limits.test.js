import { isStricter } from '../../contract/profileLimits';
import { NO_LIMITS } from '../../contract/profiles';
import { OWNER_PIN } from '../../dev/fake/seed';
import { createTestServices } from '../../test/app/createTestServices';
import { AMPLE_MS, createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const picksOf = (isAllowed, minAge) => ({
  kite: { isAllowed, upToAge: minAge ?? 0, minAges: [minAge] },
});

test.each([
  [{ ageLimit: 0 }, {}, true],
  [{ ageLimit: 7 }, { ageLimit: 12 }, true],
  [{ ageLimit: 12 }, { ageLimit: 7 }, false],
  [{ ageLimit: 12 }, { ageLimit: 7, allowUnrated: true }, true],
  [{}, { allowUnrated: true }, false],
  [{ sourceIds: ['a'] }, {}, true],
  [{ sourceIds: ['a'] }, { sourceIds: ['b'] }, true],
  [{ sourceIds: ['a', 'b'] }, { sourceIds: ['b'] }, false],
  [{ picks: picksOf(false, null) }, {}, true],
  [{ picks: picksOf(true, 13) }, {}, false],
  [{ ageLimit: 12 }, { ageLimit: 7, picks: picksOf(true, null) }, true],
  [{ ageLimit: 12 }, { ageLimit: 7, picks: picksOf(true, 13) }, true],
  [{ ageLimit: 12 }, { ageLimit: 7, picks: picksOf(true, 8) }, false],
  [{ ageLimit: 12, picks: picksOf(false, 8) }, { ageLimit: 7 }, false],
])(
  'whether %j hides something that %j shows: %s',
  (limits, others, expected) => {
    expect(
      isStricter({ ...NO_LIMITS, ...limits }, { ...NO_LIMITS, ...others }),
    ).toBe(expected);
  },
);

/** Sam's phone, with Home cached, after the owner changed Sam on another phone. */
async function afterChange(changes) {
  const { server, services } = await createTestServices({ profile: 'Sam' });
  services.views.write('home', 'cached');
  Object.assign(server.state.profiles[1], changes);
  await services.profiles.refresh();
  return services;
}

test('a profile closes when its phone hears of a stricter limit', async () => {
  const { session } = await afterChange({ ageLimit: 7 });
  expect(session.get().profile).toBeNull();
});

test('views that were cached before a stricter limit never show again', async () => {
  const { profiles, session, views } = await afterChange({ ageLimit: 7 });
  await profiles.open(session.get().profiles[1]);
  expect(views.read('home')).toBeUndefined();
});

test('a new name leaves the profile open, with its cached views', async () => {
  const { views } = await afterChange({ name: 'Samuel' });
  expect(views.read('home')).toBe('cached');
});

test('on a shared tablet, a download past a new limit is gone when the child next opens it offline', async () => {
  const phone = await createDownloadingPhone({ profile: 'Sam' });
  const { downloads, profiles, session } = phone.services;
  const [robin, sam] = session.get().profiles;
  await phone.download(['Harbour Lights', 'Winter Post']);
  await profiles.open(robin, OWNER_PIN);
  phone.itemNamed('Harbour Lights').isForbidden = true;
  await profiles.update(sam.id, { ageLimit: 7 });
  await settle();
  phone.server.fail('unreachable');
  profiles.open(sam);
  await settle(AMPLE_MS);
  expect(downloads.all().map(({ item }) => item.title)).toEqual([
    'Winter Post',
  ]);
});
