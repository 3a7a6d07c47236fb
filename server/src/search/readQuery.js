import { chunksOf, FILLERS, squash } from './words';

const MAX_QUERY_LENGTH = 120;
const MAX_CHUNKS = 10;

/**
 * What was typed, as `{ whole, chunks }`. Fillers are dropped, so that "the
 * eaves" finds "Eaves" and "salt and stone" finds "Salt & Stone". The last word
 * stays, and is the one that is not `isWhole`: it may be the start of a longer one.
 */
export function readQuery(typed, field) {
  const text = typed.slice(0, MAX_QUERY_LENGTH).trim();
  // Under Year, "1990s" asks for every year that starts with 199.
  const wanted =
    field === 'year' ? text.replace(/^(\d{3})0['’]?s$/i, '$1') : text;
  const chunks = chunksOf(wanted).filter(
    ({ joined }, at, all) => at === all.length - 1 || !FILLERS.includes(joined),
  );
  return {
    whole: squash(wanted),
    chunks: chunks
      .slice(0, MAX_CHUNKS)
      .map((chunk, at) => ({ ...chunk, isWhole: at < chunks.length - 1 })),
  };
}
