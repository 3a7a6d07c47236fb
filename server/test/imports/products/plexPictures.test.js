import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import mapValues from 'lodash/mapValues';
import { scratchFolder } from '../../support/scratch';
import {
  ALBUM,
  ARTIST,
  EPISODE,
  FILM,
  plexFolderWith,
  readPlex,
  SERIES,
} from '../support/readPlex';
import { plexBundleOf, plexDatabaseIn } from '../support/writePlex';

// The reader only finds the files, so each picture here is a word that tells it apart.

const FRAME = '5/236f.bundle/Contents/Thumbnails/thumb1.jpg';
const CHOSEN = 'Contents/_combined/posters/chosen';

function put(file, word) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, word);
  return file;
}

function link(file, target) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.symlinkSync(target, file);
}

const picture = word => put(path.join(scratchFolder(), 'picture'), word);

const wordsIn = folder =>
  mapValues(readPlex(folder).items.at(-1).pictures, ({ file }) =>
    fs.readFileSync(file, 'utf8'),
  );

/** A folder in which the last of the items has its poster at this address. */
function posterAt(address, items = [FILM]) {
  const folder = plexFolderWith(
    { items },
    `update metadata_items set user_thumb_url = '${address}'
    where title = '${items.at(-1).title}'`,
  );
  const bundle = plexBundleOf(folder, items.at(-1));
  return { folder, inBundle: name => path.join(bundle, name) };
}

describe("Plex's pictures", () => {
  for (const [items, words] of [
    [[FILM], { primary: 'poster', backdrop: 'scene', logo: 'lettering' }],
    [[SERIES, EPISODE], { primary: 'still', season: 'poster' }],
    [[ARTIST], { primary: 'portrait', backdrop: 'stage' }],
    [[ARTIST, ALBUM], { primary: 'cover' }],
  ]) {
    it(`are found for the kind ${items.at(-1).kind}`, () => {
      const pictured = { ...items.at(-1), pictures: mapValues(words, picture) };

      assert.deepEqual(
        wordsIn(plexFolderWith({ items: items.with(-1, pictured) })),
        words,
      );
    });
  }

  it('include one that the owner uploaded', () => {
    const name = 'posters/seasons/2/episodes/3/df64';
    const { folder, inBundle } = posterAt(`upload://${name}`, [
      SERIES,
      EPISODE,
    ]);
    put(inBundle(`Uploads/${name}`), 'own');

    assert.deepEqual(wordsIn(folder), { primary: 'own' });
  });

  it("include a legacy agent's stored copy", () => {
    const { folder, inBundle } = posterAt('metadata://posters/chosen');
    put(inBundle('Contents/_stored/posters/chosen'), 'stored');

    assert.deepEqual(wordsIn(folder), { primary: 'stored' });
  });

  it("include a frame as an episode's still", () => {
    const { folder } = posterAt(`media://${FRAME}`, [SERIES, EPISODE]);
    put(path.join(folder, 'Media/localhost', FRAME), 'frame');

    assert.deepEqual(wordsIn(folder), { primary: 'frame' });
  });

  it("leave out a frame as a film's poster", () => {
    const { folder } = posterAt(`media://${FRAME}`);
    put(path.join(folder, 'Media/localhost', FRAME), 'frame');

    assert.deepEqual(wordsIn(folder), {});
  });

  it('leave out one that is only on the web', () => {
    assert.deepEqual(
      wordsIn(posterAt('https://pictures.invalid/poster.jpg').folder),
      {},
    );
  });

  it('are found where the Metadata folder has been moved to another drive', () => {
    const folder = plexFolderWith({
      items: [{ ...FILM, pictures: { primary: picture('poster') } }],
    });
    const moved = path.join(scratchFolder(), 'plex-pictures');
    fs.renameSync(path.join(folder, 'Metadata'), moved);
    link(path.join(folder, 'Metadata'), moved);

    assert.deepEqual(wordsIn(folder), { primary: 'poster' });
  });

  it('never come from an address that climbs out of the folders of pictures', () => {
    const climbing = '../'.repeat(30) + picture('private');

    for (const scheme of ['metadata', 'upload', 'media']) {
      const { folder, inBundle } = posterAt(`${scheme}://${climbing}`, [
        SERIES,
        EPISODE,
      ]);
      put(inBundle(CHOSEN), 'poster');
      put(path.join(folder, 'Media/localhost', FRAME), 'frame');

      assert.deepEqual(wordsIn(folder), {});
    }
  });
});

describe("a link in one of Plex's bundles", () => {
  const OF_AGENT = 'Contents/com.plexapp.agents.imdb/posters/0a24';

  function wordsIfLinkedTo(targetOf) {
    const { folder, inBundle } = posterAt('metadata://posters/chosen');
    link(
      inBundle(CHOSEN),
      targetOf({ folder, file: put(inBundle(OF_AGENT), 'poster') }),
    );
    return wordsIn(folder);
  }

  it('is followed where it is relative', () => {
    assert.deepEqual(
      wordsIfLinkedTo(() => `../../../${OF_AGENT}`),
      { primary: 'poster' },
    );
  });

  it("is followed where it has the container's path", () => {
    const inContainer = ({ folder, file }) =>
      file.replace(
        folder,
        '/config/Library/Application Support/Plex Media Server',
      );

    assert.deepEqual(wordsIfLinkedTo(inContainer), { primary: 'poster' });
  });

  it('is not followed out of the data folder', () => {
    assert.deepEqual(
      wordsIfLinkedTo(() => picture('private')),
      {},
    );
  });

  it("is not followed to Plex's other files", () => {
    assert.deepEqual(
      wordsIfLinkedTo(({ folder }) => plexDatabaseIn(folder)),
      {},
    );
  });

  it('is not followed round in a circle', () => {
    assert.deepEqual(
      wordsIfLinkedTo(() => 'chosen'),
      {},
    );
  });
});
