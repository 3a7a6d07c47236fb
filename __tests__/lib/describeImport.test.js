import {
  describeAccount,
  describeImport,
  describeMissingDetails,
  LEFT_OUT,
  NEW_PROFILE,
  suggestProfiles,
} from '../../contract/wording/describeImport';

const PROFILES = [
  { id: 'p-kit', name: 'Kit', isOwner: false },
  { id: 'p-ana', name: 'Ana', isOwner: true },
];
const GUEST = { id: 'guest', name: 'Guest' };

const suggestFor = (account, fields, profiles = PROFILES) =>
  suggestProfiles(
    { accounts: [{ id: 'a', ...account }, GUEST], ...fields },
    profiles,
  ).a;

describe('the profile that is suggested for an account', () => {
  test('is the earlier choice, even when another has its name', () => {
    expect(suggestFor({ name: 'Kit', profileId: 'p-ana' })).toBe('p-ana');
  });

  test('is none when the last run left the account out', () => {
    const ran = { startedAt: '2027-01-08T10:00:00Z' };
    expect(suggestFor({ name: 'Kit', watchedCount: 9 }, ran)).toBe(LEFT_OUT);
  });

  test('is the one of the same name, in any case', () => {
    expect(suggestFor({ name: 'KIT ' })).toBe('p-kit');
  });

  test.each(['watchedCount', 'resumeCount', 'favoriteCount', 'playlistCount'])(
    'is a new one for a stranger with a %s',
    count => expect(suggestFor({ name: 'Sam', [count]: 1 })).toBe(NEW_PROFILE),
  );

  test('is none for a stranger with no history', () => {
    expect(suggestFor({ name: 'Sam', watchedCount: 0 })).toBe(LEFT_OUT);
  });

  test.each([
    ["the owner's", 'Kodi', PROFILES, 'p-ana'],
    ["its namesake's", 'Kit', PROFILES, 'p-kit'],
    ['a new one on a new server', 'Kodi', [], NEW_PROFILE],
  ])('is %s for a lone account', (_, name, profiles, expected) => {
    const found = { accounts: [{ id: 'a', name }] };
    expect(suggestProfiles(found, profiles)).toEqual({ a: expected });
  });
});

test.each([
  [146, 0, '146 movies have no details'],
  [1, 0, '1 movie has no details'],
  [0, 1, '1 series has no details'],
  [1, 1, '1 movie and 1 series have no details'],
  [0, 0, ''],
])('%i bare movies and %i series read "%s"', (movieCount, seriesCount, text) =>
  expect(describeMissingDetails({ movieCount, seriesCount })).toBe(text),
);

test("an account's line leaves out what it has none of", () => {
  const account = { watchedCount: 1200, resumeCount: 0, playlistCount: 1 };
  expect(describeAccount(account)).toBe('1,200 watched · 1 playlist');
});

test('a running import tells its step and how far that is', () => {
  const progress = { step: 'catalogue', fraction: 0.4 };
  expect(describeImport({ state: 'importing', progress })).toEqual({
    label: 'Importing',
    detail: "Loading IMDb's files",
    fraction: 0.4,
  });
});

test('an import that is being taken back is not said to be importing', () => {
  const progress = { step: 'takingBack', fraction: null };
  const { label } = describeImport({ state: 'importing', progress });
  expect(label).toBe('Taking back');
});

test('a finished import counts only the kinds that matched', () => {
  const counts = [
    { kind: 'movie', matchedCount: 1, unmatchedCount: 0 },
    { kind: 'episode', matchedCount: 12, unmatchedCount: 1 },
    { kind: 'track', matchedCount: 0, unmatchedCount: 40 },
  ];
  const { detail } = describeImport({ state: 'done', counts });
  expect(detail).toBe('1 movie · 12 episodes');
});

test('a preview in which nothing matched is not called ready', () => {
  expect(describeImport({ state: 'ready', counts: [] })).toEqual({
    label: 'Preview',
    detail: 'Nothing matched',
  });
});

test('a failed import gives its cause', () => {
  expect(describeImport({ state: 'failed', problem: 'Damaged.' })).toEqual({
    label: 'Failed',
    detail: 'Damaged.',
    isTrouble: true,
  });
});
