/** A subtitle cue's text in runs, each `{ text, isItalic }`. */
export function runsOfCue({ text, italics = [] }) {
  const starts = [0, ...italics.flat()];
  return starts
    .map((from, at) => ({
      text: text.slice(from, starts[at + 1]),
      isItalic: at % 2 === 1,
    }))
    .filter(run => run.text !== '');
}
