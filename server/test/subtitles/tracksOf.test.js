import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tracksOf } from '../../src/subtitles/tracksOf';

const fileWith = ({
  path = 'It Was Dusk (2020).mkv',
  beside = [],
  streams = [],
}) => ({
  path,
  companions: beside.map(each => ({
    size: 1,
    ...(each.path ? each : { path: each }),
  })),
  probe: {
    subtitles: streams.map((stream, index) => ({
      index,
      codec: 'subrip',
      ...stream,
    })),
  },
});

const namesOf = file =>
  tracksOf({ files: [fileWith(file)] }).map(track => track.name);

const NAME_BY_ENDING = {
  '.srt': 'Unknown language',
  '.en.srt': 'English',
  '.fra.srt': 'French',
  '.GER.srt': 'German',
  ' - English.srt': 'English',
  '.Español.srt': 'Spanish',
  '.русский.srt': 'Russian',
  '.pt-BR.srt': 'Portuguese (Brazil)',
  '.pob.srt': 'Portuguese (Brazil)',
  '.zh_Hant.ass': 'Chinese (Traditional)',
  '.es-419.vtt': 'Spanish (Latin America)',
  '.default.en.forced.srt': 'English · Forced',
  '.en.cc.srt': 'English · SDH',
  '.eng.[SDH].srt': 'English · SDH',
  '.en.hi.srt': 'English · SDH',
  '.hi.srt': 'Hindi',
  '.new.en.srt': 'English · New',
  '.en.commentary.srt': 'English · Commentary',
};
for (const [ending, name] of Object.entries(NAME_BY_ENDING)) {
  test(`a file that ends in "${ending}" is listed as ${name}`, () => {
    assert.deepEqual(namesOf({ beside: [`It Was Dusk (2020)${ending}`] }), [
      name,
    ]);
  });
}

test('a numbered file in a Subs folder is listed by its language', () => {
  assert.deepEqual(namesOf({ beside: ['Subs/2_Dutch.srt'] }), ['Dutch']);
});

test('embedded tracks are named from their languages, flags and titles', () => {
  const streams = [
    { lang: 'chi', title: 'Simplified' },
    { lang: 'eng', title: 'English (non-forced)', isForced: true },
    { lang: 'eng', title: 'Signs & Songs' },
    { lang: 'fre', title: 'Français forcés' },
    { lang: 'gre', isSdh: true },
    { lang: 'ita', title: 'Hearing-impaired' },
    { lang: null, title: 'Swedish' },
  ];

  assert.deepEqual(namesOf({ streams }), [
    'Chinese (Simplified)',
    'English',
    'English · Signs & Songs',
    'French · Forced',
    'Greek · SDH',
    'Italian · SDH',
    'Swedish',
  ]);
});

test('two tracks of one language can be told apart', () => {
  assert.deepEqual(
    namesOf({
      streams: [{ lang: 'eng' }],
      beside: ['It Was Dusk (2020).en.srt'],
    }),
    ['English', 'English (2)'],
  );
});

test('a VobSub pair gives one picture track for each of its languages', () => {
  const beside = [{ path: 'Dusk.idx', languages: ['sv', 'da'] }, 'Dusk.sub'];
  const tracks = tracksOf({ files: [fileWith({ path: 'Dusk.avi', beside })] });

  assert.deepEqual(
    tracks.map(({ name, isPicture, parts }) => [name, isPicture, parts]),
    [
      ['Danish', true, [{ path: 'Dusk.idx', streamIndex: 1 }]],
      ['Swedish', true, [{ path: 'Dusk.idx', streamIndex: 0 }]],
    ],
  );
});

test('one file for a film in two parts is not shown again from the second', () => {
  const files = ['Dusk cd1.avi', 'Dusk cd2.avi'].map(path =>
    fileWith({ path, beside: ['Dusk.en.srt'] }),
  );

  assert.deepEqual(
    tracksOf({ files }).map(track => track.parts),
    [[{ path: 'Dusk.en.srt' }, null]],
  );
});
