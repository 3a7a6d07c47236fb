import path from 'node:path';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import {
  icyStation,
  m3uOf,
  programme,
  recording,
  TONE,
  xmltvOf,
} from '../../live/sources';
import { episode } from '../../subscriptions/support/rss';
import { addSource, untilEnriched } from '../../support/library';
import { makeClip, makeTrack, writeFile } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { daysAgo, seedItems, seedSource } from '../../support/seedItems';
import { waitFor } from '../../support/waitFor';

// Everything is named after who may not see it, so that a leak is a word to look for.
// The words are too long to turn up by chance in base64.
export const FOR_ALL = 'Gentle';
export const FOR_ADULTS = 'Gruesome';
export const IN_OTHER_SOURCES = 'Upstairs';
export const UNTICKED = 'Unwelcome';

/** What to search and filter for. All items share a genre and an actor, so that they recommend each other. */
export const wordsAbout = mark => [
  'Mine',
  mark,
  FOR_ALL,
  `${mark} genre`,
  `${mark} Actor`,
  'Drama',
  'Busy Actor',
];

const nfoOf = (mark, rating) => `<movie>
  <title>${mark} film</title><mpaa>${rating}</mpaa><set>Saga</set>
  <genre>Drama</genre><genre>${mark} genre</genre>
  <actor><name>Busy Actor</name></actor><actor><name>${mark} Actor</name></actor>
</movie>`;

async function writeFilm(folder, mark, rating) {
  const stem = path.join(folder, `${mark} film`);
  await writeFile(`${stem}.nfo`, nfoOf(mark, rating));
  await writeFile(
    `${stem}.en.srt`,
    `1\n00:00:01,000 --> 00:00:02,000\n${mark} words\n`,
  );
  await makeClip(`${stem}.mp4`, { durationSec: 70 });
}

async function addFiles({ owner }) {
  const folderOf = mark => path.join(scratchFolder(), mark);
  const [shared, apart, music] = [
    FOR_ALL,
    IN_OTHER_SOURCES,
    IN_OTHER_SOURCES,
  ].map(folderOf);
  await writeFilm(shared, FOR_ALL, 'G');
  await writeFilm(shared, FOR_ADULTS, 'R');
  await writeFilm(apart, IN_OTHER_SOURCES, 'G');
  const name = IN_OTHER_SOURCES;
  await makeTrack(path.join(music, 'song.mp3'), {
    title: `${name} song`,
    album: `${name} tapes`,
    artist: `${name} choir`,
  });
  await writeFile(
    path.join(music, `${name} mix.m3u`),
    '#PLAYLIST:Imported\nsong.mp3',
  );
  await addSource(owner, 'movies', shared);
  await addSource(owner, 'movies', apart);
  await addSource(owner, 'music', music);
  await untilEnriched(owner);
}

/** One item of each kind, by kind. Children join the given `parents`, or else their own. */
async function seedEveryKind(db, mark, fields, parents) {
  const seeded = {};
  async function seed(kind, own) {
    const [item] = await seedItems(db, [
      {
        kind,
        title: `${mark} ${kind}`,
        genres: ['Drama', `${mark} genre`],
        moods: [`${mark} mood`],
        people: ['Busy Actor', `${mark} Actor`].map(name => ({
          name,
          role: 'actor',
        })),
        folder: `${mark} folder`,
        durationSec: 600,
        addedAt: daysAgo(400),
        ...fields,
        ...own,
      },
    ]);
    seeded[kind] = item;
    return (parents ?? seeded)[kind];
  }
  const [movie, series, artist] = [
    await seed('movie'),
    await seed('series'),
    await seed('artist'),
  ];
  const credit = {
    artist: artist.title,
    artists: [artist.title],
    artistIds: [artist.id],
  };
  const album = await seed('album', credit);
  await seed('track', { ...credit, parentId: album.id, album: album.title });
  await seed('episode', {
    parentId: series.id,
    seriesTitle: series.title,
    season: 1,
    episode: parents ? 2 : 1,
  });
  await seed('extra', { parentId: movie.id });
  await seed('photo', { takenAt: daysAgo(365) });
  await seed('homevideo', { takenAt: daysAgo(365) });
  await seed('rawClip', {
    takenAt: daysAgo(365),
    cameraMeta: { model: `${mark} camera` },
  });
  return seeded;
}

async function addRows({ db }) {
  const [shared, apart] = [await seedSource(db), await seedSource(db)];
  await db.run(
    sql`update sources set name = ${IN_OTHER_SOURCES} where id = ${apart}`,
  );
  const gentle = await seedEveryKind(db, FOR_ALL, {
    sourceId: shared,
    minAge: 0,
  });
  await seedEveryKind(db, FOR_ADULTS, { sourceId: shared, minAge: 18 }, gentle);
  await seedEveryKind(db, IN_OTHER_SOURCES, { sourceId: apart, minAge: 0 });
  await seedItems(db, [
    { title: `${FOR_ADULTS} and unrated`, sourceId: shared },
  ]);
}

/** They are unrated and sources of their own, so both kinds of limit hide them. */
async function addSubscriptions({ owner }, site) {
  const name = `${FOR_ADULTS} ${IN_OTHER_SOURCES}`;
  const sound = await recording('tone.mp3', TONE);
  const feed = `<rss version="2.0"><channel><title>${name} talk</title>${episode(
    1,
    { title: `${name} chat` },
  )}</channel></rss>`;
  const station = site.serve(
    '/radio',
    icyStation(sound, { name: `${name} FM`, song: `${name} tune` }),
  );
  const lineup = m3uOf([
    [`${name} TV`, station, `tvg-id="one" group-title="${name} group"`],
  ]);
  const guide = xmltvOf(programme('one', `${name} news`, -10, 600));
  site.serve('/1.mp3', sound);
  for (const subscription of [
    { type: 'podcast', sourceUrl: site.serve('/feed', feed) },
    { type: 'radio', sourceUrl: station },
    {
      type: 'iptv',
      title: name,
      sourceUrl: site.serve('/lineup', lineup),
      guideUrl: site.serve('/guide', guide),
    },
  ]) {
    await owner.post('/subscriptions', subscription).expect(201);
  }
}

const addChannelOf = (owner, mark) =>
  owner
    .post('/channels', {
      name: `${mark} channel`,
      rules: { genres: [`${mark} genre`] },
      logo: { symbol: 'tv', color: 'teal' },
    })
    .expect(201);

async function addChannels({ owner }) {
  const everything = `${FOR_ADULTS} ${IN_OTHER_SOURCES} and all the rest`;
  await owner.post('/channels', { name: everything }).expect(201);
  for (const mark of [FOR_ALL, FOR_ADULTS, IN_OTHER_SOURCES]) {
    await addChannelOf(owner, mark);
  }
}

const untilSearchable = ({ db }) =>
  waitFor(async () => !(await db.one(sql`select 1 from search_queue`)));

/** Gives a server something of every sort, for each of the first three marks. */
export async function furnish(server, site) {
  await server.owner.patch('/server', { edition: 'studio' }).expect(200);
  await addFiles(server);
  await addRows(server);
  await addSubscriptions(server, site);
  await addChannels(server);
  await untilSearchable(server);
}

/** Adds two movies and a series that suit any age, with their parts. Resolves to the three ids. */
export async function addTitlesToUntick(server) {
  const { db, owner } = server;
  const folder = scratchFolder();
  await writeFilm(folder, UNTICKED, 'G');
  await addSource(owner, 'movies', folder);
  await seedEveryKind(db, UNTICKED, {
    sourceId: await seedSource(db),
    minAge: 0,
  });
  const isAdded = sql`starts_with(title, ${UNTICKED})`;
  await db.run(sql`
    delete from items
    where ${isAdded} and kind not in ('movie', 'series', 'episode', 'extra')`);
  await addChannelOf(owner, UNTICKED);
  await untilEnriched(owner);
  await untilSearchable(server);
  return db.column(
    sql`select id from items where ${isAdded} and parent_id is null`,
  );
}

/** The ids of the items, channels, sources and the like whose name holds `mark`. */
export async function idsNamed({ db }, mark = '') {
  const rows = await db.many(sql`
    select id from (
      select id, title from items union select id, name from channels
      union select id, name from sources union select id, title from subscriptions
      union select id, path collate "default" from playlist_files
    ) things where strpos(title, ${mark}) > 0`);
  return rows.map(row => row.id);
}

/** A profile's rows in every table that has a `profile_id`, by the table's name. */
export async function rowsOfProfile({ db }, { profile }) {
  const tables = await db.many(sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'profile_id'`);
  const rows = {};
  for (const { name } of tables) {
    rows[name] = await db.many(sql`
      select * from ${raw(pg.escapeIdentifier(name))} t where profile_id = ${
      profile.id
    } order by t::text`);
  }
  return rows;
}
