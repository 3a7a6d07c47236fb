import { distinctNames } from './text';

const MAX_NAMES = 20;
const MAX_DERIVED_MOODS = 3;

const GENRES_BY_MOOD = Object.entries({
  Funny: /comed|com[ée]die|komödie|sitcom|stand-up/i,
  Scary: /horror|horreur|terror/i,
  Tense: /thriller|crime|krimi|myster|suspense|noir|\bwar\b/i,
  Exciting: /action|adventure|abenteuer|aventur|western|martial|sport/i,
  Romantic: /roman[ct]|liebes|\bsoul\b|r&b/i,
  Cozy: /famil|child|kids|animat|holiday|christmas|folk|country|acoustic/i,
  Imaginative: /fantas|sci-?fi|science.fiction|anime|psychedel/i,
  Thoughtful: /dram[ae]|do[ck]ument|histor|biograph/i,
  Upbeat: /musical|pop\b|disco|funk|\bska\b|reggae|latin|swing/i,
  Energetic: /rock|metal|punk|dance|electro|techno|house|hip.?hop|\brap\b/i,
  Mellow: /jazz|blues|bossa|lounge|easy listening/i,
  Calm: /ambient|classical|new age|chill|downtempo|nature/i,
});

const capitalized = name =>
  name === name.toLowerCase()
    ? name.replace(/(?<=^|[ &-])\p{Ll}/gu, letter => letter.toUpperCase())
    : name;

/** The single genres or moods in values that may each list several. */
export const splitLabels = values =>
  distinctNames(values.flatMap(value => value.split(/[/;,|]/)))
    .slice(0, MAX_NAMES)
    .map(capitalized);

/** The moods that go with these genres, for a file that names none. */
export function moodsOf(genres) {
  const moods = genres.flatMap(genre =>
    GENRES_BY_MOOD.filter(([, pattern]) => pattern.test(genre)).map(
      ([mood]) => mood,
    ),
  );
  return [...new Set(moods)].slice(0, MAX_DERIVED_MOODS);
}
