import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import {
  EPISODE,
  FILM,
  plexFolderWith,
  readPlex,
  SERIES,
} from '../support/readPlex';

const ADA = { id: '1', name: 'Ada' };
const IN_2016 = Date.UTC(2016, 0);
const IN_2019 = Date.UTC(2019, 0);
const IN_2024 = Date.UTC(2024, 0);

const read = (library, changes) =>
  readPlex(
    plexFolderWith({ accounts: [ADA], items: [FILM], ...library }, changes),
  );

const byAda = (viewing, item = FILM) => ({
  accountId: ADA.id,
  itemKey: item.key,
  ...viewing,
});

function assertViewing(viewing, changes, expected) {
  const [found] = read({ viewings: [byAda(viewing)] }, changes).viewings;
  assert.deepEqual(pick(found, Object.keys(expected)), expected);
}

describe("Plex's accounts", () => {
  it('include a managed user who has watched nothing', () => {
    const accounts = [ADA, { id: '757737988', name: 'Mia' }];

    assert.deepEqual(read({ accounts }).accounts, accounts);
  });

  it('leave out the blank row that every server has', () => {
    assert.deepEqual(
      read({ accounts: [{ id: '0', name: '' }, ADA] }).accounts,
      [ADA],
    );
  });

  it('include somebody who has a history but no name', () => {
    const viewings = [{ ...byAda({ isWatched: true }), accountId: '52' }];

    assert.deepEqual(read({ viewings }).accounts, [
      ADA,
      { id: '52', name: 'Account 52' },
    ]);
  });
});

describe("Plex's history", () => {
  it('dates a watched mark by the last play', () => {
    assertViewing({ isWatched: true, playedAt: IN_2019 }, '', {
      isWatched: true,
      watchedAt: IN_2019,
    });
  });

  it('has the earlier plays', () => {
    assertViewing(
      { isWatched: true, watchedAt: IN_2019, plays: [IN_2016] },
      '',
      { plays: [IN_2016, IN_2019] },
    );
  });

  it('has the place in a film that was never finished', () => {
    const begun = { isWatched: false, positionSec: 754.5, playedAt: IN_2024 };

    assertViewing(begun, '', begun);
  });

  it('keeps the date of the mark during a rewatch', () => {
    const rewatch = {
      isWatched: true,
      watchedAt: IN_2019,
      positionSec: 600,
      playedAt: IN_2024,
    };

    assertViewing(rewatch, '', rewatch);
  });

  it('keeps a film unwatched that was marked so after a play', () => {
    assertViewing({ plays: [IN_2016] }, '', {
      isWatched: false,
      plays: [IN_2016],
    });
  });

  it('may have its dates as text', () => {
    const at = new Date(2016, 2, 5, 20, 30).getTime();

    assertViewing(
      { isWatched: true, watchedAt: IN_2019 },
      `update metadata_item_settings set last_viewed_at = '2016-03-05 20:30:00';
      update metadata_item_views set viewed_at = '2016-03-05 20:30:00'`,
      { watchedAt: at, plays: [at] },
    );
  });

  it('is shared by the copies of a film in two libraries', () => {
    const { items, viewings } = read(
      {
        items: [FILM, { ...FILM, key: 'in4k' }],
        viewings: [byAda({ isWatched: true })],
      },
      'update metadata_items set guid = (select guid from metadata_item_settings)',
    );

    assert.deepEqual(
      viewings.map(viewing => viewing.itemKey),
      items.map(item => item.key),
    );
  });

  it("doesn't call a series watched for one episode's sake", () => {
    const { viewings } = read({
      items: [SERIES],
      viewings: [byAda({ isWatched: true }, SERIES)],
    });

    assert.deepEqual(
      viewings.filter(viewing => viewing.isWatched),
      [],
    );
  });
});

describe('a play from before the library changed its agent', () => {
  const items = [
    { ...FILM, databaseIds: ['imdb-tt0000417'] },
    { ...SERIES, databaseIds: ['tvdb-70327'] },
    EPISODE,
  ];

  function titlesPlayedAs(guid, title) {
    const library = read(
      { items },
      `insert into metadata_item_views (account_id, guid, title, viewed_at)
      values (1, 'com.plexapp.agents.${guid}?lang=en', '${title}', 1500000000)`,
    );
    const playedKeys = library.viewings.map(viewing => viewing.itemKey);
    return library.items
      .filter(item => playedKeys.includes(item.key))
      .map(item => item.details.title);
  }

  it('finds its film by the id', () => {
    assert.deepEqual(titlesPlayedAs('imdb://tt0000417', 'Le Port'), [
      'Harbour',
    ]);
  });

  it("finds its episode by the series' id, the numbers and the title", () => {
    assert.deepEqual(titlesPlayedAs('thetvdb://70327/2/3', 'Low water'), [
      'Low Water',
    ]);
  });

  it('is left out where another episode has those numbers now', () => {
    assert.deepEqual(titlesPlayedAs('thetvdb://70327/2/3', 'High Water'), []);
  });
});

describe("somebody's own rating in Plex", () => {
  const loved = { isFavorite: true, favoritedAt: IN_2019 };

  it('makes a favorite at five stars, dated as the rating is', () => {
    assertViewing(loved, '', loved);
  });

  it('makes none at four and a half', () => {
    assertViewing(
      { ...loved, isWatched: true },
      'update metadata_item_settings set rating = 9',
      { isFavorite: false },
    );
  });
});

describe("Plex's playlists", () => {
  const library = {
    items: [FILM, SERIES, EPISODE],
    playlists: [
      {
        key: '1',
        accountId: ADA.id,
        name: 'Sunday',
        itemKeys: [FILM.key, FILM.key, EPISODE.key],
      },
    ],
  };

  it('keep the order that their entries were dragged into, repeats too', () => {
    const { items, playlists } = read(
      library,
      'update play_queue_generators set "order" = 0.5 where id = 3',
    );
    const [film, , episode] = items;

    assert.deepEqual(
      playlists.map(list => pick(list, 'accountId', 'name', 'itemKeys')),
      [
        {
          accountId: ADA.id,
          name: 'Sunday',
          itemKeys: [film.key, episode.key, film.key],
        },
      ],
    );
  });

  for (const [what, change] of Object.entries({
    'a smart one, which has only a search': `play_queue_generators set metadata_item_id = null, uri = 'library://x/directory/all'`,
    'a deleted one': `metadata_items set deleted_at = 1 where title = 'Sunday'`,
    "Plex's own list of versions to make": `metadata_items set metadata_type = 42 where title = 'Sunday'`,
  })) {
    it(`leave out ${what}`, () => {
      assert.deepEqual(read(library, `update ${change}`).playlists, []);
    });
  }
});
