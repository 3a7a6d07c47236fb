import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import { readAgeRating } from '../../src/reading/ageRatings';
import { readNfo } from '../../src/reading/nfo/loadNfo';

const read = (text, root = 'movie') => readNfo(Buffer.from(text), root);
const movie = inside => read(`<movie>${inside}</movie>`);
const declaring = (encoding, title) =>
  `<?xml version="1.0" encoding="${encoding}"?>\r\n<movie><title>${title}</title><plot>The end of the line and the night.</plot></movie>`;

describe('the title comes out right however the file was saved', () => {
  const examples = [
    ['UTF-8 with a single accent', 'UTF-8', 'utf8', 'Café Tram'],
    ['UTF-16', 'UTF-16', 'utf16', 'Café Tram'],
    ['Windows text that claims to be UTF-8', 'UTF-8', 'cp1252', 'Café Tram'],
    ['UTF-8 that claims to be Latin-1', 'ISO-8859-1', 'utf8', 'Café Tram'],
    ['Windows text that claims to be Latin-1', 'latin1', 'cp1252', 'It’s 5 €'],
    ['declared Cyrillic', 'windows-1251', 'cp1251', 'Ночной трамвай'],
  ];
  for (const [how, declared, actual, title] of examples) {
    test(how, () => {
      const bytes = iconv.encode(declaring(declared, title), actual);
      assert.equal(read(bytes).title, title);
    });
  }

  test('with a byte order mark', () => {
    assert.equal(read(`\ufeff${declaring('UTF-8', 'Tram')}`).title, 'Tram');
  });

  test('as big-endian UTF-16', () => {
    const text = declaring('UTF-16', 'Ночной трамвай');
    const bytes = iconv.encode(text, 'utf16be', { addBOM: true });
    assert.equal(read(bytes).title, 'Ночной трамвай');
  });

  test('with a web address after the XML', () => {
    const text = `${declaring('UTF-8', 'Tram')}\nhttps://example.org/?a=1&b=2`;
    assert.equal(read(text).title, 'Tram');
  });

  test('with a bare ampersand, a bare bracket and HTML entities', () => {
    const { title } = movie(
      '<title>R&B & Caf&eacute; &amp; 3 < 4 &#33;</title>',
    );
    assert.equal(title, 'R&B & Café & 3 < 4 !');
  });

  test('with an ampersand just before a closing tag', () => {
    assert.equal(movie('<title>Q&A</title><year>1990</year>').title, 'Q&A');
  });

  test('where it looks like a number', () => {
    assert.equal(movie('<title>007</title>').title, '007');
  });
});

describe('a file of a few words is read in the encoding that it declares', () => {
  const examples = [
    ['ISO-8859-1', 'El Niño'],
    ['ISO-8859-3', 'Ħamrun'],
    ['ISO-8859-15', 'La vita è bella'],
    ['macintosh', 'Amélie'],
  ];
  for (const [encoding, title] of examples) {
    test(encoding, () => {
      const text = `<?xml version="1.0" encoding="${encoding}"?><movie><title>${title}</title></movie>`;
      assert.equal(read(iconv.encode(text, encoding)).title, title);
    });
  }
});

test('a web address in place of the XML says nothing', () => {
  assert.equal(read('https://example.org/title/tt0000001/'), null);
});

test("a release group's notes say nothing", () => {
  const notes = iconv.encode(
    '▓▒░ <<OWL>> presents ░▒▓\r\n  <-- Tram 1970 -->',
    'cp437',
  );
  assert.equal(read(notes), null);
});

test('a plot keeps its paragraphs and loses its markup', () => {
  const { description } = movie(
    '<plot><![CDATA[One <i>night</i>.<br/>[B]Two[/B] & more.]]></plot>',
  );
  assert.equal(description, 'One night.\nTwo & more.');
});

test('the cast comes in billing order, and then the crew', () => {
  const { people } = movie(`
    <director>Ida Fenn / Max Orr</director><credits>Ida Fenn</credits>
    <actor><name>Bo Reed</name><role>Guard</role><order>1</order></actor>
    <actor><name>Ann Vale</name><role>Driver</role><order>0</order></actor>`);
  assert.deepEqual(people, [
    { name: 'Ann Vale', role: 'actor', character: 'Driver' },
    { name: 'Bo Reed', role: 'actor', character: 'Guard' },
    { name: 'Ida Fenn', role: 'director' },
    { name: 'Max Orr', role: 'director' },
    { name: 'Ida Fenn', role: 'writer' },
  ]);
});

test('genres are found whether in one tag or several', () => {
  const { genres } = movie(
    '<genre>Crime / Drama</genre><genre>drama</genre><genre/>',
  );
  assert.deepEqual(genres, ['Crime', 'Drama']);
});

test("a collection is read in Kodi's old and new forms", () => {
  const forms = ['Trams', '<name>Trams</name><overview>All three.</overview>'];
  assert.deepEqual(
    forms.map(form => movie(`<set>${form}</set>`).collection),
    ['Trams', 'Trams'],
  );
});

test('a year of 0 gives way to the premiere', () => {
  assert.equal(
    movie('<year>0</year><premiered>1970-05-01</premiered>').year,
    1970,
  );
});

test("the date added is on the household's clock", () => {
  const { addedAt } = movie('<dateadded>2014-02-03 20:15:00</dateadded>');
  assert.equal(addedAt, new Date(2014, 1, 3, 20, 15).toISOString());
});

test('a play count or a watched mark counts as watched', () => {
  const marks = [
    '<playcount>2</playcount>',
    '<watched>True</watched>',
    '<playcount>0</playcount><lastplayed>2014-02-03</lastplayed>',
  ];
  assert.deepEqual(
    marks.map(mark => movie(mark).watchedAt !== null),
    [true, true, false],
  );
});

test('several episodes in one file are told together', () => {
  const episode = (number, title) =>
    `<episodedetails><title>${title}</title><episode>${number}</episode></episodedetails>`;
  const details = read(
    episode(3, 'Ebb') + episode(4, 'Flow'),
    'episodedetails',
  );
  assert.deepEqual(
    [details.title, details.episode, details.episodeEnd],
    ['Ebb / Flow', 3, 4],
  );
});

test('a file that breaks off is refused with that reason', () => {
  assert.throws(
    () => read('<movie><title>Tram</title><plot>One ni'),
    /ends before/,
  );
});

test('a title that is never closed is refused, not run into the plot', () => {
  assert.throws(
    () => movie('<title>Tram<plot>One night.</plot>'),
    /never closed/,
  );
});

test('tags that nest without end are refused', () => {
  assert.throws(() => movie('<a>'.repeat(10_000)), /nest more than 64/);
});

test('entities that a file defines are not expanded', () => {
  const text =
    '<!DOCTYPE movie [<!ENTITY big "Expanded">]><movie><title>&big;</title></movie>';
  assert.equal(read(text).title, '&big;');
});

describe('an age rating gives the youngest age that may watch', () => {
  const examples = [
    ['G', 0],
    ['Rated PG-13', 13],
    ['Rated R for language', 17],
    ['NC-17', 18],
    ['TV-Y7', 7],
    ['US:TV-MA', 17],
    ['UK:12A / US:PG-13', 12],
    ['GB-U', 0],
    ['Germany:FSK 16', 16],
    ['AU:MA15+', 15],
    ['CA:R', 18],
    ['NL:AL', 0],
    ['FR:-12', 12],
    ['ES:A', 0],
    ['IN:A', 18],
    ['Not Rated', null],
    ['Splendid', null],
  ];
  for (const [rating, minAge] of examples) {
    test(rating, () => assert.equal(readAgeRating(rating).minAge, minAge));
  }
});
