import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { kodi } from '../../../src/imports/products/kodi/kodi';
import {
  findDataFolders,
  findInUsualPlaces,
} from '../../../src/imports/worker/findDataFolders';
import { scratchFolder } from '../../support/scratch';
import { FILM, KodiFolder, readKodi, SONG } from '../support/kodi/readKodi';
import { KODI_RELEASES, writeKodi } from '../support/writeKodi';

const titlesOf = ({ items }) => items.map(item => item.details.title);

const withSettings = settings =>
  new KodiFolder({ items: [FILM] }).write(
    'advancedsettings.xml',
    `<advancedsettings version="1.0">${settings}</advancedsettings>`,
  );

const inMysql = media =>
  `<${media}database><type>mysql</type><host>nas</host></${media}database>`;

describe("Kodi's folder", () => {
  const PLACES = [
    ['linux', '.kodi/userdata'],
    ['linux', '.var/app/tv.kodi.Kodi/data/userdata'],
    ['linux', 'snap/kodi/common/.kodi/userdata'],
    ['darwin', 'Library/Application Support/Kodi/userdata'],
  ];
  for (const [platform, place] of PLACES) {
    it(`is found in ~/${place}`, () => {
      const home = scratchFolder();
      const folder = writeKodi(path.join(home, place), {});
      const found = findInUsualPlaces({ platform, home, env: {} });
      assert.deepEqual(
        found.filter(each => each.path.startsWith(home)),
        [{ product: 'kodi', path: folder }],
      );
    });
  }

  it("is looked for where both the installer and Windows' Store put it", () => {
    assert.deepEqual(
      kodi.usualPlaces({ platform: 'win32', home: 'C:\\Users\\Ada', env: {} }),
      [
        String.raw`C:\Users\Ada\AppData\Roaming\Kodi\userdata`,
        String.raw`C:\Users\Ada\AppData\Local\Packages\XBMCFoundation.Kodi_4n2hpmxwrvr6p\LocalCache\Roaming\Kodi\userdata`,
      ],
    );
  });

  it('is found once, however many of its profiles have databases', () => {
    const accounts = [
      { id: '0', name: 'Ada' },
      { id: '1', name: 'Mia' },
    ];
    const above = scratchFolder();
    const folder = writeKodi(path.join(above, 'userdata'), { accounts });
    assert.deepEqual(findDataFolders(above).places, [
      { product: 'kodi', path: folder },
    ]);
  });

  for (const release of Object.keys(KODI_RELEASES)) {
    it(`is read as Kodi ${release} leaves it`, () => {
      const library = readKodi({ release, items: [FILM, SONG] });
      assert.deepEqual(titlesOf(library), ['Tram', 'Été']);
    });
  }

  it('is read without the databases that updates left behind', () => {
    const folder = new KodiFolder({ release: 19, items: [SONG] }).write(
      'Database/MyVideos99.db',
      'From Kodi 16',
    );
    writeKodi(folder.path, { release: 21, items: [FILM] });
    assert.deepEqual(titlesOf(folder.read()), ['Tram']);
  });

  it('is read where only the video database was copied', () => {
    const folder = new KodiFolder({ items: [FILM] });
    for (const name of [
      'profiles.xml',
      'favourites.xml',
      'Database/MyMusic83.db',
      'Database/Textures13.db',
    ]) {
      fs.rmSync(path.join(folder.path, name));
    }
    assert.deepEqual(titlesOf(folder.read()), ['Tram']);
  });

  it('is read where its MySQL settings are in a comment', () => {
    const folder = withSettings(`<!-- ${inMysql('video')} -->`);
    assert.deepEqual(titlesOf(folder.read()), ['Tram']);
  });

  it('is read despite advanced settings that Kodi cannot read either', () => {
    const folder = new KodiFolder({ items: [FILM] }).write(
      'advancedsettings.xml',
      '<advancedsettings><cache>',
    );
    assert.deepEqual(titlesOf(folder.read()), ['Tram']);
  });
});

describe("the owner is told why Kodi's folder can't be read", () => {
  const assertProblem = (folder, message) =>
    assert.throws(() => folder.read(), { isImportProblem: true, message });

  for (const media of ['video', 'music']) {
    it(`where the ${media} library is in MySQL`, () => {
      assertProblem(
        withSettings(inMysql(media)),
        new RegExp(`its ${media} library in MySQL`),
      );
    });
  }

  it('where Kodi is too old', () => {
    const folder = new KodiFolder().change(
      'MyVideos131',
      'update version set idVersion = 107',
    );
    assertProblem(folder, /older than version 18/);
  });

  it('where Kodi is too new', () => {
    const folder = new KodiFolder().change(
      'MyMusic83',
      'update version set idVersion = 120',
    );
    assertProblem(folder, /newer than version 22/);
  });

  it('where a database has lost its version', () => {
    const folder = new KodiFolder().change('MyMusic83', 'drop table version');
    assertProblem(folder, /MyMusic83\.db" is damaged/);
  });

  it('where a database is cut short', () => {
    const folder = new KodiFolder({ items: [FILM] });
    fs.truncateSync(path.join(folder.path, 'Database/MyVideos131.db'), 10_000);
    assertProblem(folder, /is damaged .*MyVideos131\.db/);
  });

  const DAMAGED_FILES = [
    [
      'Database/Textures13.db',
      'is no database',
      'x'.repeat(5000),
      /is damaged .*Textures13\.db/,
    ],
    [
      'Database/MyVideos131.db',
      'is empty',
      '',
      /is damaged .*MyVideos131\.db" is empty/,
    ],
    [
      'profiles.xml',
      'is cut short',
      '<profiles><profile><id>0',
      /profiles\.xml" is damaged/,
    ],
    [
      'favourites.xml',
      'holds only zeros',
      Buffer.alloc(100),
      /favourites\.xml" is damaged/,
    ],
  ];
  for (const [name, how, content, message] of DAMAGED_FILES) {
    it(`where ${name} ${how}`, () => {
      assertProblem(new KodiFolder().write(name, content), message);
    });
  }
});
