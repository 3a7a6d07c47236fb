// A line has one character for each of its bytes, since most lines are stored or
// passed over without being understood. Only the cells that are used become text.

const EMPTY_CELL = '\\N';
const ID_LETTERS = 2;
const MOST_ID_DIGITS = 9;
const ZERO = '0'.charCodeAt(0);

const decode = bytes => Buffer.from(bytes, 'latin1').toString();

export const textOf = bytes =>
  /[\x80-\xff]/.test(bytes) ? decode(bytes) : bytes;

/** The text of each of a line's cells, with null for an empty one. */
export const cellsOf = line =>
  decode(line)
    .split('\t')
    .map(cell => (cell === EMPTY_CELL ? null : cell || null));

// The rest look at one cell alone. Splitting 200 million lines would take minutes.

function endOfCell(line, start) {
  const tab = line.indexOf('\t', start);
  return tab < 0 ? line.length : tab;
}

function startOfCell(line, column) {
  let start = 0;
  for (let passed = 0; passed < column; passed++) {
    start = endOfCell(line, start) + 1;
  }
  return start;
}

export function cellAt(line, column) {
  const start = startOfCell(line, column);
  return line.slice(start, endOfCell(line, start));
}

export const firstCells = (line, count) =>
  line.slice(0, startOfCell(line, count) - 1);

/** The number of an id such as "tt0000417" or "nm0617588", or 0 if the cell has none. */
export function idAt(line, column = 0) {
  const first = startOfCell(line, column) + ID_LETTERS;
  let id = 0;
  for (let at = first; at < line.length; at++) {
    const digit = line.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) {
      return line[at] === '\t' ? id : 0;
    }
    if (at - first === MOST_ID_DIGITS) {
      return 0;
    }
    id = id * 10 + digit;
  }
  return id;
}

/** The numbers in a cell such as "nm0000001,nm0000002". */
export const idsIn = cell =>
  (cell ?? '')
    .split(',')
    .map(id => idAt(id))
    .filter(Boolean);
