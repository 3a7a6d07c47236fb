import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

function countOf([kind, titles]) {
  const [matched, unmatched] = partition(titles, 'workId');
  return {
    kind,
    matchedCount: matched.length,
    unmatchedCount: unmatched.length,
  };
}

const describeMiss = ({ kind, title, path, isPicked, candidateIds }) => ({
  kind,
  title,
  path,
  reason: candidateIds.length > 0 && !isPicked ? 'doubtful' : 'notInCatalogue',
});

/** What the catalogue's import says of our films and series. */
export const previewOf = titles => ({
  counts: Object.entries(groupBy(titles, 'kind')).map(countOf),
  accounts: [],
  misses: titles.filter(title => !title.workId).map(describeMiss),
});
