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

const isItalicStyle = style => Boolean(Number(style?.Italic));

/** An override, such as a drawing's `\p1`, lasts until another one ends it. */
function runsOf(fragments, ownStyle, styleByName) {
  let isDrawing = false;
  let isItalic = isItalicStyle(ownStyle);
  return fragments.map(({ tags, text }) => {
    for (const tag of tags) {
      if ('p' in tag) {
        isDrawing = tag.p > 0;
      } else if ('i' in tag) {
        isItalic = tag.i > 0;
      } else if ('r' in tag) {
        isItalic = isItalicStyle(styleByName.get(tag.r) ?? ownStyle);
      }
    }
    const words = text.replaceAll('\\N', '\n').replace(/\\[nh]/g, ' ');
    return { text: isDrawing ? '' : words, isItalic };
  });
}

/** The cues of ASS or SSA, without drawings and with no styling but italics. */
export function readAss(text) {
  const { styles, events } = parse(withoutLongLines(text));
  const topPositions =
    TOP_POSITIONS[/\[V4 Styles\]/i.test(text) ? 'ssa' : 'ass'];
  const styleByName = new Map(styles.style.map(style => [style.Name, style]));
  return events.dialogue
    .filter(line => line.Text)
    .map(({ Start, End, Style, Text }) => {
      const style = styleByName.get(Style);
      const position = Text.parsed
        .flatMap(fragment => fragment.tags)
        .find(tag => tag.an)?.an;
      return {
        startSec: Start,
        endSec: End,
        runs: runsOf(Text.parsed, style, styleByName),
        isTop: position
          ? TOP_POSITIONS.ass.includes(position)
          : topPositions.includes(Number(style?.Alignment)),
      };
    });
}
