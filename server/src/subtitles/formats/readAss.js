import { parse } from 'ass-compiler';

// SSA counts its screen positions differently from ASS.
const TOP_POSITIONS = { ass: [7, 8, 9], ssa: [5, 6, 7] };

// The parser's time grows with the square of a line. Only drawings are longer.
const MAX_LINE_CHARS = 5000;

const withoutLongLines = text =>
  text
    .split('\n')
    .filter(line => line.length <= MAX_LINE_CHARS)
    .join('\n');

export const isAss = text =>
  /^[ \t]*\[Events\]/im.test(text) && /^[ \t]*Format *:/im.test(text);

/** A drawing lasts until `\p0`, also across the override blocks in between. */
function wordsOf(fragments) {
  let isDrawing = false;
  let words = '';
  for (const { tags, text } of fragments) {
    const scale = tags.findLast(tag => 'p' in tag)?.p;
    isDrawing = scale === undefined ? isDrawing : scale > 0;
    words += isDrawing ? '' : text;
  }
  return words.replaceAll('\\N', '\n').replace(/\\[nh]/g, ' ');
}

/** The cues of ASS or SSA, without their styling and drawings. */
export function readAss(text) {
  const { styles, events } = parse(withoutLongLines(text));
  const topPositions =
    TOP_POSITIONS[/\[V4 Styles\]/i.test(text) ? 'ssa' : 'ass'];
  const topStyles = new Set(
    styles.style
      .filter(style => topPositions.includes(Number(style.Alignment)))
      .map(style => style.Name),
  );
  return events.dialogue
    .filter(line => line.Text)
    .map(({ Start, End, Style, Text }) => {
      const position = Text.parsed
        .flatMap(fragment => fragment.tags)
        .find(tag => tag.an)?.an;
      return {
        startSec: Start,
        endSec: End,
        text: wordsOf(Text.parsed),
        isTop: position
          ? TOP_POSITIONS.ass.includes(position)
          : topStyles.has(Style),
      };
    });
}
