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

test('an unknown web address in place of the XML says nothing', () => {
  assert.equal(read('https://example.org/title/tt0000001/'), null);
});

describe('a link in place of the XML gives its id', () => {
  const examples = [
    ['https://www.imdb.com/title/tt0000417/', 'movie', 'imdb-tt0000417'],
    ['iMDB: http://m.imdb.com/de/title/tt0000417', 'movie', 'imdb-tt0000417'],
    ['https://www.themoviedb.org/movie/775-tram', 'movie', 'tmdb-775'],
    ['https://www.thetvdb.com/?tab=series&id=1', 'tvshow', 'tvdb-1'],
  ];
  for (const [link, root, id] of examples) {
    test(link, () => assert.deepEqual(read(link, root), { linkedIds: [id] }));
  }
});

test('links to two films give no id', () => {
  assert.equal(read('imdb.com/title/tt0000417 imdb.com/title/tt0000418'), null);
});

test("a link beside an episode is not taken for the episode's own", () => {
  assert.equal(read('imdb.com/title/tt0000417', 'episodedetails'), null);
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

describe('the ids are read as each program writes them', () => {
  const examples = {
    Kodi: '<id>775</id><uniqueid type="imdb">tt0000417</uniqueid><uniqueid type="tmdb" default="true">775</uniqueid>',
    'an older Kodi':
      '<uniqueid type="unknown">tt0000417</uniqueid><uniqueid type="TMDB">775</uniqueid>',
    tinyMediaManager:
      '<id>tt0000417</id><tmdbId>775</tmdbId><uniqueid type="tmdbSet">9</uniqueid>',
    Jellyfin:
      '<imdb_id>tt0000417</imdb_id><tmdbid>775</tmdbid><collectionnumber>9</collectionnumber>',
    Emby: '<actor><name>Ann Vale</name><tmdbid>9</tmdbid></actor><imdbid>tt0000417</imdbid><tmdbid>775</tmdbid>',
  };
  for (const [program, tags] of Object.entries(examples)) {
    test(program, () => {
      assert.deepEqual(movie(tags).databaseIds, ['imdb-tt0000417', 'tmdb-775']);
    });
  }
});

test('an id that is empty, zero or of no named database is left out', () => {
  const tags = '<id>775</id><imdbid/><uniqueid type="tvdb">0</uniqueid>';
  assert.deepEqual(movie(tags).databaseIds, []);
});

describe('the score is out of 10', () => {
  const rated = (attributes, value) =>
    `<rating ${attributes}><value>${value}</value><votes>3</votes></rating>`;
  const list = (...ratings) => `<ratings>${ratings.join('')}</ratings>`;
  const examples = [
    ['from a lone rating', '<rating>7.349</rating>', 7.3],
    ['with a decimal comma', '<rating>7,3</rating>', 7.3],
    ['from a site that counts to 100', list(rated('max="100"', 73)), 7.3],
    [
      'from the default site',
      list(rated('', 5), rated('default="true"', 7.3)),
      7.3,
    ],
    [
      'from another site where the default has none',
      list(rated('default="true"', ''), rated('', 7.3)),
      7.3,
    ],
    [
      'and 0 is no score',
      '<rating>0.0</rating><userrating>9</userrating>',
      null,
    ],
    ['and a word is no score', '<rating>PG</rating>', null],
  ];
  for (const [how, tags, score] of examples) {
    test(how, () => assert.equal(movie(tags).score, score));
  }
});

test('studios are found whether in one tag or several', () => {
  const { studios } = movie(
    '<studio>Owl, Inc. / Gull</studio><studio>Tern</studio><studio/>',
  );
  assert.deepEqual(studios, ['Owl, Inc.', 'Gull', 'Tern']);
});

test('a sort title that someone chose is kept', () => {
  const tags = '<title>Last Tram</title><sorttitle>Tram 3</sorttitle>';
  assert.equal(movie(tags).sortAs, 'Tram 3');
});

test("Radarr's sort title, which only drops the small words, is left out", () => {
  const tags =
    '<title>Of Trams and Men</title><sorttitle>trams men</sorttitle>';
  assert.equal(movie(tags).sortAs, null);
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
    ['TV-MA-LV', 17],
    ['HU-X', 18],
    ['JP-G', 0],
    ['PL-R', 18],
    ['TW-限制級', 18],
    ['ES-Banned', 18],
    ['Not Rated', null],
    ['Splendid', null],
  ];
  for (const [rating, minAge] of examples) {
    test(rating, () => assert.equal(readAgeRating(rating).minAge, minAge));
  }
});

test('the word "Rated" alone is no age rating', () => {
  assert.equal(movie('<mpaa>Rated </mpaa>').ageRating, null);
});
