import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import zip from 'lodash/zip';
import { chooseWork, rankFits } from './chooseWork';
import { fitOf, isSeries } from './fits';
import { lookupsOf } from './lookups';
import { misspelledLookupsOf } from './misspellings';

const MOST_SERIES_COMPARED = 6;

/** An id is not overruled by a title, even where the catalogue is too old to have it. */
function chooseById(ids, knownIds, byTitle) {
  const known = ids.filter(id => knownIds.has(id));
  return {
    ...byTitle,
    workId: ids.length === 1 ? known[0] ?? null : null,
    candidateIds: uniq([...known, ...byTitle.candidateIds]),
  };
}

const hasCandidates = choice => choice.candidateIds.length > 0;

/** A correction that leads nowhere, such as "Tides 4" for the sake of order, loses no match. */
const bestOf = choices =>
  choices.find(choice => choice.workId) ??
  choices.find(hasCandidates) ??
  choices[0];

/** One search for each way in which a film or series of ours is named. */
const searchesOf = (clues, lookupsOfNaming) =>
  clues.namings.map(naming => ({
    ...clues,
    lookups: lookupsOfNaming({ kind: clues.kind, ...naming }),
  }));

/** Resolves to a function that gives the fits of any one of these searches. */
async function lookUp(searches, catalogue) {
  const keys = searches.flatMap(({ lookups }) => lookups.map(({ key }) => key));
  const found = await catalogue.findByKeys(uniq(keys));
  const worksWithKey = new Map(Object.entries(groupBy(found, 'key')));
  const fitsOf = (search, episodesOf = {}) =>
    search.lookups.flatMap(lookup =>
      (worksWithKey.get(lookup.key) ?? []).map(work =>
        fitOf(search, lookup, work, episodesOf[work.id]),
      ),
    );
  const likelySeriesIds = searches
    .filter(search => search.kind === 'series')
    .flatMap(search => rankFits(fitsOf(search)).slice(0, MOST_SERIES_COMPARED))
    .filter(({ work }) => isSeries(work))
    .map(({ work }) => work.id);
  const episodes = await catalogue.episodesOf(uniq(likelySeriesIds));
  const episodesOf = groupBy(episodes, 'seriesId');
  return search => fitsOf(search, episodesOf);
}

/** Resolves to a Map from each of the clues to what `chooseWork` gives for its namings. */
async function chooseByTitle(allClues, lookupsOfNaming, catalogue) {
  const searches = allClues.map(clues => searchesOf(clues, lookupsOfNaming));
  const fitsOf = await lookUp(searches.flat(), catalogue);
  const choices = searches.map(own => own.map(fitsOf).map(chooseWork));
  return new Map(zip(allClues, choices));
}

/** Resolves to what `chooseWork` gives for each of the clues, in their order. */
export async function matchTitles(allClues, catalogue) {
  const asSpelled = await chooseByTitle(allClues, lookupsOf, catalogue);
  const unfound = allClues.filter(
    clues => !asSpelled.get(clues).some(hasCandidates),
  );
  const asMisspelled = await chooseByTitle(
    unfound,
    misspelledLookupsOf,
    catalogue,
  );
  const named = await catalogue.findByIds(allClues.flatMap(({ ids }) => ids));
  const knownIds = new Set(named.map(work => work.id));
  return allClues.map(clues => {
    const byTitle = bestOf([
      ...asSpelled.get(clues),
      ...(asMisspelled.get(clues) ?? []),
    ]);
    return clues.ids.length > 0
      ? chooseById(clues.ids, knownIds, byTitle)
      : byTitle;
  });
}
