import { aboutKind } from '../../contract/kinds';
import { capitalised, joinFacts } from '../../contract/wording/formatText';
import { factsOf } from './describeItem';

/** `factsOf` among other kinds, where "Movie" says more than a year does. */
export function mixedListFactsOf(item) {
  const hasOrigin = item.seriesTitle ?? item.artist;
  return joinFacts(
    !hasOrigin && capitalised(aboutKind(item.kind).name),
    factsOf({ ...item, year: null }),
  );
}
