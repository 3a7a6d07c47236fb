import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCues } from '../../src/subtitles/formats/readCues';
import { writeWebVtt } from '../../src/subtitles/formats/writeWebVtt';

const FIRST =
  '1\n00:00:01,500 --> 00:00:03,000\nWho left the light on?\nNOTE the time.\n';
const SECOND = '2\n00:00:04,000 --> 00:00:05,000\n1984\n';
const THIRD = '3\n01:02:03,250 --> 01:02:04,000\nI did.\n';
const SRT = [FIRST, SECOND, THIRD].join('\n');
const CUES = [
  { startSec: 1.5, endSec: 3, text: 'Who left the light on?\nNOTE the time.' },
  { startSec: 4, endSec: 5, text: '1984' },
  { startSec: 3723.25, endSec: 3724, text: 'I did.' },
];

const srtCue = text =>
  readCues(`1\n00:00:01,000 --> 00:00:02,000\n${text}\n`)[0];

const assWith = (...lines) =>
  [
    '[Script Info]',
    '[V4+ Styles]',
    'Format: Name, Italic',
    'Style: Default,0',
    'Style: Thoughts,-1',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    ...lines.map(
      line => `Dialogue: 0,0:00:01.00,0:00:02.50,Default,,0,0,0,,${line}`,
    ),
  ].join('\r\n');

const SAVED_WITH = {
  'nothing amiss': SRT,
  'Windows line ends and a byte order mark': `\uFEFF${SRT.replaceAll(
    '\n',
    '\r\n',
  )}`,
  'old Mac line ends': SRT.replaceAll('\n', '\r'),
  'no numbers': SRT.replace(/^\d\n/gm, ''),
  'no blank lines': FIRST + SECOND + THIRD,
  'every line doubly spaced': SRT.replaceAll('\n', '\n\n'),
  'dots for commas': SRT.replaceAll(',', '.'),
  'colons for commas': SRT.replaceAll(',', ':'),
  'short fractions': SRT.replace(',500', ',5').replaceAll(',000', ''),
  'tight arrows': SRT.replaceAll(' --> ', '->'),
  'spaces at the ends of lines': SRT.replaceAll('\n', ' \t\n'),
  'a title on top': `Subtitles by a friend\n\n${SRT}`,
  'its cues out of order': [THIRD, FIRST, SECOND].join('\n'),
  'an empty cue': `0\n00:00:00,000 --> 00:00:01,000\n\n${SRT}`,
  'padding at its end': `${SRT}\0\0\x1a`,
};
for (const [form, text] of Object.entries(SAVED_WITH)) {
  test(`an SRT file with ${form} gives the same cues`, () => {
    assert.deepEqual(readCues(text), CUES);
  });
}

test('styling is not shown as text', () => {
  assert.equal(
    srtCue('{\\pos(1,2)}<I>Far</I> <font color="#f00">away</font><br>now').text,
    'Far away\nnow',
  );
});

test('brackets and ampersands that are part of the dialogue stay', () => {
  const text = '<sighs> {softly} 1 < 2 && R&D > 0';

  assert.equal(srtCue(text).text, text);
});

test('a cue that was moved to the top stays there', () => {
  assert.match(writeWebVtt([srtCue('{\\an8}EXIT')]), /02\.000 line:0\nEXIT/);
});

test("WebVTT's names, notes, styles and voices are not shown", () => {
  const vtt = [
    'WEBVTT - Porch\nKind: captions',
    'STYLE\n::cue { color: gold }',
    'opening\n00:01.000 --> 00:02.000 align:start line:90%\n<v Mabel>Tea <00:01.500><c.loud>&amp; cake</c>',
    'NOTE check this',
    'second\n00:03.000 --> 00:04.000\n&lt;3',
  ].join('\n\n');

  assert.deepEqual(readCues(vtt), [
    { startSec: 1, endSec: 2, text: 'Tea & cake' },
    { startSec: 3, endSec: 4, text: '<3' },
  ]);
});

test('an ASS line keeps its commas and breaks, and loses its overrides', () => {
  assert.deepEqual(
    readCues(assWith('{\\b1\\fad(9,9)}Well,{a remark} well,\\Nwell\\hthen')),
    [{ startSec: 1, endSec: 2.5, text: 'Well, well,\nwell then' }],
  );
});

test('an ASS drawing is not shown as a row of numbers', () => {
  assert.deepEqual(
    readCues(assWith('{\\p1}m 0 0 l 9 9{\\c&HFF&}m 1 1 l 5 5')),
    [],
  );
});

test('an ASS sign drawn in layers shows once', () => {
  assert.equal(
    readCues(assWith('{\\bord4}BAKERY', '{\\bord0}BAKERY')).length,
    1,
  );
});

test('dialogue cannot become markup or a timing in WebVTT', () => {
  assert.equal(
    writeWebVtt([srtCue('<script>a --> b & c</script>')]),
    'WEBVTT\n\n00:00:01.000 --> 00:00:02.000\n&lt;script&gt;a --&gt; b &amp; c&lt;/script&gt;\n\n',
  );
});

const slantedIn = ({ text, italics = [] }) =>
  italics.map(range => text.slice(...range));

const ITALICS = [
  ['Not <i>that</i> one', ['that']],
  ['<I>Far <b>away</b></I> <em>now</em>', ['Far away', 'now']],
  ['<i>\n  Two\n\nlines </i>', ['Two', 'lines']],
  ['Never <i>closed', ['closed']],
  ['Never</i> opened', []],
  ['{\\an8\\i1}Radio{\\i0} on', ['Radio']],
  ['<i>😀 &amp; co</i> left', ['😀 & co']],
  ['&lt;i&gt;spelled out&lt;/i&gt;', []],
];
for (const [markup, slanted] of ITALICS) {
  test(`the italics of ${JSON.stringify(markup)} are found`, () => {
    assert.deepEqual(slantedIn(srtCue(markup)), slanted);
  });
}

test('an ASS override slants words until it is ended or reset', () => {
  const [cue] = readCues(assWith('{\\i1}So{\\i0} far {\\i1}so{\\r} good'));

  assert.deepEqual(slantedIn(cue), ['So', 'so']);
});

test('an italic ASS style slants its lines', () => {
  const [cue] = readCues(assWith('If only').replace(',Default,', ',Thoughts,'));

  assert.deepEqual(slantedIn(cue), ['If only']);
});

test('WebVTT marks italics, and keeps what is inside them text', () => {
  assert.match(
    writeWebVtt([srtCue('A <i>&lt;/i&gt; b</i>')]),
    /\nA <i>&lt;\/i&gt; b<\/i>\n/,
  );
});
