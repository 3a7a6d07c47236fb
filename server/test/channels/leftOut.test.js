import assert from 'node:assert/strict';
import { test } from 'node:test';
import { titlesOf } from '../support/seedItems';
import {
  channelServer,
  EVERY_DAY,
  film,
  HOUR_MS,
  idsOf,
} from './channelServer';

const home = channelServer();

const HORROR = { genres: ['Horror'] };
const GENTLE = film('Gentle', { minAge: 0 });
const bumper = (title, fields) =>
  film(title, { kind: 'homevideo', durationSec: 60, ...fields });

test('what any group in `without` matches is left out', async () => {
  const [, , cedar] = await home.seed(
    film('Alder'),
    film('Birch', HORROR),
    film('Cedar'),
  );
  const without = [HORROR, { itemIds: [cedar.id] }];
  assert.deepEqual(await home.titlesWith({ without }), ['Alder']);
});

test('a group leaves out only what all its rules match', async () => {
  await home.seed(
    film('Old scare', { ...HORROR, year: 1950 }),
    film('New scare', { ...HORROR, year: 2010 }),
    film('New drama', { year: 2010 }),
  );
  assert.deepEqual(
    await home.titlesWith({ without: [{ ...HORROR, yearFrom: 2000 }] }),
    ['New drama', 'Old scare'],
  );
});

test('leaving out some years keeps a film whose year is unknown', async () => {
  await home.seed(film('Dated', { year: 1950 }), film('Undated'));
  assert.deepEqual(await home.titlesWith({ without: [{ yearTo: 1979 }] }), [
    'Undated',
  ]);
});

test('leaving out a series keeps the films, which have no series', async () => {
  const series = await home.seedSeries({ title: 'Ferry' });
  await home.seed(film('Alder'));
  const without = [{ seriesIds: [series.id] }];
  assert.deepEqual(await home.titlesWith({ without }), ['Alder']);
});

test('what is left out does not play even if it was picked by hand', async () => {
  const items = await home.seed(film('Alder'), film('Birch', HORROR));
  const rules = { itemIds: idsOf(items) };
  assert.deepEqual(await home.titlesWith({ rules, without: [HORROR] }), [
    'Alder',
  ]);
});

test('what is left out plays neither in a block nor as filler', async () => {
  await home.seed(
    film('Song', { kind: 'track' }),
    film('Alder'),
    film('Birch', HORROR),
    bumper('Ident'),
    bumper('Scream', HORROR),
  );
  const rules = { kinds: ['movie'] };
  const titles = await home.titlesWith({
    rules: { kinds: ['track'] },
    blocks: [{ days: EVERY_DAY, from: '12:00', to: '18:00', rules }],
    filler: { kinds: ['homevideo'] },
    without: [HORROR],
  });
  assert.deepEqual(titles, ['Alder', 'Ident', 'Song']);
});

test('a rating ceiling lets in what is rated up to it', async () => {
  await home.seed(film('Twelve', { minAge: 12 }), film('Teen', { minAge: 13 }));
  assert.deepEqual(await home.titlesWith({ maxAge: 12 }), ['Twelve']);
});

test('a ceiling of nought is a ceiling', async () => {
  await home.seed(GENTLE, film('Seven', { minAge: 7 }));
  assert.deepEqual(await home.titlesWith({ maxAge: 0 }), ['Gentle']);
});

test('a ceiling keeps out unrated films, but not music and home videos', async () => {
  await home.seed(
    film('Unrated'),
    film('Song', { kind: 'track' }),
    film('Picnic', { kind: 'homevideo' }),
  );
  assert.deepEqual(await home.titlesWith({ maxAge: 18 }), ['Picnic', 'Song']);
});

test("a title that is ticked for a child does not get past a channel's ceiling", async () => {
  const [, teen] = await home.seed(GENTLE, film('Teen', { minAge: 13 }));
  await home.server.addViewer({
    ageLimit: 7,
    newPicks: [{ itemId: teen.id, isAllowed: true, upToAge: 13 }],
  });
  assert.deepEqual(await home.titlesWith({ maxAge: 7 }), ['Gentle']);
});

const LATER_CHANGES = {
  'is rated higher': [{ maxAge: 7 }, { ageRating: 'R' }],
  'gets a genre that is left out': [
    { without: [HORROR] },
    { ...HORROR, ageRating: 'R' },
  ],
};

for (const [what, [fields, correction]] of Object.entries(LATER_CHANGES)) {
  const scheduleAndCorrect = async () => {
    const [, turned] = await home.seed(GENTLE, film('Turned', { minAge: 0 }));
    const channel = await home.save(fields);
    const slots = await home.guideOf(channel);
    await home.correct(turned, correction);
    return { channel, slots };
  };

  test(`a scheduled film that ${what} never airs`, async () => {
    const { channel } = await scheduleAndCorrect();
    assert.deepEqual(await home.titlesOn(channel), ['Gentle']);
  });

  test(`a scheduled film that ${what} moves no other slot`, async () => {
    const { channel, slots } = await scheduleAndCorrect();
    const window = { from: slots[0].start, to: slots.at(-1).end };
    const startsOf = list => list.map(slot => slot.start);
    assert.deepEqual(
      startsOf(await home.guideOf(channel, window)),
      startsOf(slots),
    );
  });

  test(`a film that ${what} while it is on gives way at once`, async () => {
    const { channel } = await scheduleAndCorrect();
    home.server.clock.advance(3 * HOUR_MS);
    const airing = await home.read(`/channels/${channel.id}/airing`);
    assert.equal(airing.channel.slots[0].title, 'Gentle');
  });

  test(`a child keeps a channel when one of its films ${what}`, async () => {
    const { channel } = await scheduleAndCorrect();
    assert.deepEqual(await home.titlesOn(channel, home.child), ['Gentle']);
  });
}

test('a child keeps a channel when a film that it has already shown is rated higher', async () => {
  const [early] = await home.seed(film('Early', { minAge: 0 }), GENTLE);
  const channel = await home.save({ maxAge: 7 });
  home.server.clock.advance(3 * HOUR_MS);
  await home.correct(early, { ageRating: 'R' });
  await home.runHourlyJob();
  const from = channel.scheduleEpoch;
  const slots = await home.guideOf(channel, { from }, home.child);
  assert.ok(!titlesOf(slots).includes('Early'));
});

test('an edit that leaves out what is on lets it end, and never plays it again', async () => {
  await home.seed(film('Alder', HORROR), film('Birch'));
  const channel = await home.save();
  home.server.clock.advance(HOUR_MS);
  await home.change(channel, { without: [HORROR] });
  await home.runHourlyJob();
  assert.deepEqual(await home.firstTitlesOn(channel, 3), [
    'Alder',
    'Birch',
    'Birch',
  ]);
});
