import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { chooseWork, rankFits } from './chooseWork';
import { fitOf, isSeries } from './fits';
import { lookupsOf } from './lookups';

const MOST_SERIES_COMPARED = 6;

/** An id is not overruled by a title, even where the catalogue is too old to have it. */
function chooseById(ids, knownIds, byTitle) {
  const known = ids.filter(id => knownIds.has(id));
  return {
    workId: ids.length === 1 ? known[0] ?? null : null,
    candidateIds: uniq([...known, ...byTitle.candidateIds]),
  };
}

/** Resolves to `{ workId, candidateIds }` for each of the clues, in their order. */
export async function matchTitles(allClues, catalogue) {
  const ours = allClues.map(clues => ({ ...clues, lookups: lookupsOf(clues) }));
  const keys = ours.flatMap(({ lookups }) => lookups.map(({ key }) => key));
  const named = await catalogue.findByIds(ours.flatMap(({ ids }) => ids));
  const knownIds = new Set(named.map(work => work.id));
  const found = await catalogue.findByKeys(uniq(keys));
  const worksWithKey = new Map(Object.entries(groupBy(found, 'key')));

  const fitsOf = (clues, episodesOf = {}) =>
    clues.lookups.flatMap(lookup =>
      (worksWithKey.get(lookup.key) ?? []).map(work =>
        fitOf(clues, lookup, work, episodesOf[work.id]),
      ),
    );
  const likelySeriesIds = ours
    .filter(clues => clues.kind === 'series')
    .flatMap(clues => rankFits(fitsOf(clues)).slice(0, MOST_SERIES_COMPARED))
    .filter(({ work }) => isSeries(work))
    .map(({ work }) => work.id);
  const episodesOf = groupBy(
    await catalogue.episodesOf(uniq(likelySeriesIds)),
    'seriesId',
  );

  return ours.map(clues => {
    const byTitle = chooseWork(fitsOf(clues, episodesOf));
    return clues.ids.length > 0
      ? chooseById(clues.ids, knownIds, byTitle)
      : byTitle;
  });
}
