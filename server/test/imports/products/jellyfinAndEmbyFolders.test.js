import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import mapValues from 'lodash/mapValues';
import {
  findDataFolders,
  findInUsualPlaces,
} from '../../../src/imports/worker/findDataFolders';
import { scratchFolder } from '../../support/scratch';
import { LAYOUTS } from '../support/readJellyfinAndEmby';
import { EPISODE, FILM, SERIES } from '../support/readPlex';
import { writeEmby } from '../support/writeEmby';
import { writeJellyfin } from '../support/writeJellyfin';

function writeText(text, file = path.join(scratchFolder(), 'picture.jpg')) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
  return file;
}

const textOf = picture => picture && fs.readFileSync(picture.file, 'utf8');

for (const layout of LAYOUTS) {
  const { name, product, database, folderWith, readFolder, readItem } = layout;

  function folderWithPoster(image) {
    const images = [{ type: 'Primary', width: 400, height: 600, ...image }];
    const folder = folderWith({ items: [{ ...FILM, images }] });
    writeText('poster', path.join(folder, 'metadata/library/ab/poster.jpg'));
    return folder;
  }

  const posterIn = folder =>
    textOf(readFolder(folder).items[0].pictures.primary);

  describe(`the pictures of ${name}`, () => {
    test('a film has its poster, backdrop and logo', () => {
      const texts = { primary: 'poster', backdrop: 'wide', logo: 'letters' };
      const { pictures } = readItem({
        ...FILM,
        pictures: mapValues(texts, text => writeText(text)),
      });
      assert.deepEqual(mapValues(pictures, textOf), texts);
    });

    test("an episode has its still and its season's poster", () => {
      const texts = { primary: 'still', season: 'poster' };
      const { pictures } = readItem(SERIES, {
        ...EPISODE,
        pictures: mapValues(texts, text => writeText(text)),
      });
      assert.deepEqual(mapValues(pictures, textOf), texts);
    });

    test('an actor has a portrait', () => {
      const people = [
        { name: 'Zoe Marsh', role: 'actor', picture: writeText('face') },
      ];
      const [actor] = readItem({ ...FILM, people }).details.people;
      assert.equal(textOf(actor.picture), 'face');
    });

    for (const stored of [
      '%MetadataPath%\\library\\ab\\poster.jpg',
      '/config/data/metadata/library/ab/poster.jpg',
      'C:\\ProgramData\\Server\\metadata\\library\\ab\\poster.jpg',
    ]) {
      test(`a poster at ${stored} is found in the chosen folder`, () => {
        assert.equal(posterIn(folderWithPoster({ path: stored })), 'poster');
      });
    }

    test('a frame that was cut from a film is not its poster', () => {
      const folder = folderWithPoster({
        path: '%MetadataPath%/library/ab/poster.jpg',
        width: 1920,
        height: 1080,
      });
      assert.equal(posterIn(folder), undefined);
    });

    test('a picture outside the data folder is not taken', () => {
      assert.equal(
        posterIn(folderWithPoster({ path: writeText('private') })),
        undefined,
      );
    });

    test('a path that climbs out of the pictures is not followed', () => {
      const folder = folderWithPoster({
        path: '%MetadataPath%/../private.jpg',
      });
      writeText('private', path.join(folder, 'private.jpg'));
      assert.equal(posterIn(folder), undefined);
    });

    test('a link that leads out of the pictures is not followed', () => {
      const folder = folderWithPoster({ path: '%MetadataPath%/link.jpg' });
      fs.symlinkSync(
        writeText('private'),
        path.join(folder, 'metadata/link.jpg'),
      );
      assert.equal(posterIn(folder), undefined);
    });

    test('the folder of pictures may be a link to another disk', () => {
      const folder = folderWithPoster({
        path: '%MetadataPath%/library/ab/poster.jpg',
      });
      const elsewhere = path.join(scratchFolder(), 'pictures');
      fs.renameSync(path.join(folder, 'metadata'), elsewhere);
      fs.symlinkSync(elsewhere, path.join(folder, 'metadata'));
      assert.equal(posterIn(folder), 'poster');
    });
  });

  describe(`the folder of ${name}`, () => {
    test('it is told from the other product, also from the folder of its databases', () => {
      const folder = folderWith({});
      for (const chosen of [folder, path.join(folder, 'data')]) {
        assert.deepEqual(findDataFolders(chosen).places, [
          { product, path: folder },
        ]);
      }
    });

    test('a database that is cut short is called damaged', () => {
      const folder = folderWith({ items: [FILM] });
      fs.truncateSync(path.join(folder, database), 6000);
      assert.throws(() => readFolder(folder), /database is damaged/);
    });
  });
}

describe('a data folder is found in its usual place', () => {
  const WRITERS = { jellyfin: writeJellyfin, emby: writeEmby };
  const places = [
    ['jellyfin', 'linux', '.local/share/jellyfin'],
    ['jellyfin', 'linux', '.var/app/org.jellyfin.JellyfinServer/data/jellyfin'],
    ['jellyfin', 'linux', 'docker/jellyfin/config'],
    ['jellyfin', 'linux', 'docker/jellyfin/config/data'],
    ['jellyfin', 'linux', 'chosen'],
    ['jellyfin', 'darwin', 'Library/Application Support/jellyfin'],
    ['jellyfin', 'win32', 'ProgramData/Jellyfin/Server'],
    ['jellyfin', 'win32', 'Local/jellyfin'],
    ['emby', 'linux', 'docker/emby/config'],
    ['emby', 'darwin', '.config/emby-server'],
    ['emby', 'win32', 'Roaming/Emby-Server/programdata'],
  ];
  for (const [product, platform, place] of places) {
    test(`${product} on ${platform}, in ${place}`, () => {
      const home = scratchFolder();
      const env = {
        JELLYFIN_DATA_DIR: path.join(home, 'chosen'),
        ProgramData: path.join(home, 'ProgramData'),
        LOCALAPPDATA: path.join(home, 'Local'),
        APPDATA: path.join(home, 'Roaming'),
      };
      const folder = WRITERS[product](path.join(home, place), {});
      const found = findInUsualPlaces({ platform, home, env });
      assert.deepEqual(
        found.filter(each => each.path.startsWith(home)),
        [{ product, path: folder }],
      );
    });
  }
});
