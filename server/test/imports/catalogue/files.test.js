import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import times from 'lodash/times';
import { findCatalogueFiles } from '../../../src/imports/catalogue/loading/findFiles';
import { readLines } from '../../../src/imports/catalogue/loading/readLines';
import { creditsOf } from '../../../src/imports/catalogue/store/credits';
import { RATINGS } from '../../../src/imports/catalogue/store/layout';
import { titleKeyOf } from '../../../src/imports/catalogue/titleKey';
import { imdb } from '../../../src/imports/products/imdb';
import { scratchFolder } from '../../support/scratch';

function folderWith(contentOf) {
  const folder = scratchFolder();
  for (const [name, content] of Object.entries(contentOf)) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

const foundIn = folder =>
  findCatalogueFiles(folder).map(file => path.relative(folder, file.path));

describe("finding IMDb's files", () => {
  for (const name of [
    'title.basics.tsv.gz',
    'title.basics.tsv',
    'title.basics (1).tsv.gz',
    'title.basics.tsv (2).gz',
    'title.basics.tsv(1).gz',
    'title.basics-2.tsv',
    'title.basics.tsv.gz.1',
    'Title.Basics copy.tsv',
    'title.basics.tsv/data.tsv',
    'title.basics.tsv/title.basics.tsv',
  ]) {
    it(`knows "${name}"`, () => {
      assert.deepEqual(foundIn(folderWith({ [name]: 'x' })), [name]);
    });
  }

  it('passes over files with similar names', () => {
    const folder = folderWith({
      'title.basics.csv': 'x',
      'my.title.basics.tsv': 'x',
      'data.tsv': 'x',
    });
    assert.equal(imdb.isDataFolder(folder), false);
  });

  it('takes the newest of several downloads', () => {
    const names = [
      'title.crew (1).tsv',
      'title.crew (2).tsv',
      'title.crew.tsv',
    ];
    const folder = folderWith(
      Object.fromEntries(names.map(name => [name, 'x'])),
    );
    fs.utimesSync(path.join(folder, names[0]), 1, 1);
    fs.utimesSync(path.join(folder, names[2]), 1, 1);
    assert.deepEqual(foundIn(folder), [names[1]]);
  });

  it('names a file that is still being downloaded', () => {
    for (const files of [
      { 'title.akas.tsv.gz.crdownload': 'x' },
      { 'title.akas.tsv.gz': '', 'title.Xy12.akas.tsv.gz.part': 'x' },
    ]) {
      assert.throws(
        () => foundIn(folderWith(files)),
        /title\.akas.* has not finished downloading/,
      );
    }
  });

  it('ignores a failed download of a file that is there', () => {
    const files = { 'title.akas.tsv.gz.part': 'x', 'title.akas.tsv': 'x' };
    assert.deepEqual(foundIn(folderWith(files)), ['title.akas.tsv']);
  });

  it('offers the Downloads folder only if it has some', () => {
    const home = folderWith({ 'Downloads/title.ratings.tsv.gz': 'x' });
    const otherHome = folderWith({ 'Downloads/letter.pdf': 'x' });
    assert.deepEqual(imdb.usualPlaces({ home }), [
      path.join(home, 'Downloads'),
    ]);
    assert.deepEqual(imdb.usualPlaces({ home: otherHome }), []);
  });
});

describe("reading one of IMDb's files", () => {
  const HEADER = RATINGS.columns.join('\t');
  // Their lengths vary, so that the parts that are read end at every place in a line.
  const LINES = times(200_000, n => `tt${n}\t5\t${n % 1001}`);
  const textWith = (ending, header = HEADER) =>
    [header, ...LINES, ''].join(ending);
  const TEXT = textWith('\n');
  const PACKED = gzipSync(TEXT, { level: 1 });

  async function linesOf(content) {
    const name = 'title.ratings.tsv.gz';
    const file = path.join(folderWith({ [name]: content }), name);
    const parts = readLines({ ...RATINGS, path: file }, () => {});
    return (await Readable.from(parts).toArray()).flat();
  }

  for (const [form, content] of Object.entries({
    'as it is published': PACKED,
    'that a browser unpacked and did not rename': TEXT,
    'that Windows saved': `\ufeff${textWith('\r\n')}`,
    'with a new column': textWith('\n', `${HEADER}\trank`),
  })) {
    it(`reads a file ${form}`, async () => {
      assert.ok((await linesOf(content)).join() === LINES.join());
    });
  }

  for (const [fault, content, message] of [
    ['half a download', PACKED.subarray(0, 200_000), 'is cut off'],
    ['a download without its last byte', PACKED.subarray(0, -1), 'is cut off'],
    ['a half unpacked file', TEXT.slice(0, -2), 'is cut off'],
    [
      'changed bytes',
      Buffer.from(PACKED).fill(7, 200_000, 200_010),
      'is damaged',
    ],
    ['a file that ends in zeros', TEXT + '\0'.repeat(2e6), 'is damaged'],
    ['a web page', '<html>\n', "does not begin with IMDb's columns"],
    [
      'other columns',
      'tconst\tnumVotes\n',
      "does not begin with IMDb's columns",
    ],
  ]) {
    it(`names the file and the cause for ${fault}`, () =>
      assert.rejects(linesOf(content), {
        isImportProblem: true,
        message: new RegExp(`title\\.ratings\\.tsv\\.gz" ${message}`),
      }));
  }
});

describe("the cells of IMDb's files", () => {
  it('keeps a character whose quotes were not escaped', () => {
    const line = ['tt1', '1', 'nm1', 'actor', null, '["Tom "Red" Hale","Al"]'];
    assert.equal(creditsOf([line])[0].character, 'Tom "Red" Hale / Al');
  });

  it('gives a title the key of its spelling in a file name', () => {
    assert.equal(titleKeyOf('Zoë & Søn + 2: Straße'), 'zoeandson2strasse');
  });

  it('gives a very long title a key that fits an index', () => {
    assert.equal(titleKeyOf('a'.repeat(5000)).length, 300);
  });
});
