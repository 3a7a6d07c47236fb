import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { imdbIdsIn, matchPick, workSearch } from '../../contract/catalogue';
import { FILM_AND_TV_WORKS } from '../../contract/kinds';
import { findItem, pageOf } from './present';
import { parseOrRefuse, refuse } from './refuse';

/** A work for `state.works`, from the fields that matter. */
export const makeWork = fields => ({
  type: 'movie',
  year: null,
  endYear: null,
  runtimeMin: null,
  isAdult: false,
  directors: [],
  cast: [],
  genres: [],
  ...fields,
});

const presentWork = ({ genres, ...work }) => work;

/** There is a catalogue once `state.works` has any. A title with namesakes there is in doubt. */
export function catalogueRoutes({ route, state }) {
  state.works ??= [];
  const pickOf = new Map();
  // It is remembered before the first pick replaces it.
  const ownNamingOf = memoize(item => pick(item, 'title', 'year'));
  const findWork = id => state.works.find(work => work.id === id);

  function presentMatch(item) {
    const workId = pickOf.get(item.id) ?? null;
    const { title } = ownNamingOf(item);
    const namesakes = state.works.filter(work => work.title === title);
    return {
      ...pick(item, 'id', 'kind', 'title', 'durationSec'),
      episodeCount: state.items.filter(each => each.seriesId === item.id)
        .length,
      fileName: item.kind === 'movie' ? `${title}.mp4` : title,
      workId,
      isPicked: pickOf.has(item.id),
      work: findWork(workId) ? presentWork(findWork(workId)) : null,
      candidates: namesakes.map(presentWork),
    };
  }

  const describeBy = (item, work) =>
    Object.assign(item, {
      ...ownNamingOf(item),
      ...pick(work, 'title', 'year'),
      genres: work?.genres ?? [],
      hasCatalogueDetails: Boolean(work),
    });

  route('GET /doubtful-matches', 'owner', ({ query }) =>
    pageOf(
      state.items
        .filter(item => FILM_AND_TV_WORKS.includes(item.kind))
        .map(presentMatch)
        .filter(match => !match.isPicked && match.candidates.length > 0),
      query,
    ),
  );

  route('GET /catalogue', () => ({ isInUse: state.works.length > 0 }));

  route('GET /catalogue/works', 'owner', ({ query }) => {
    const q = parseOrRefuse(workSearch, query).q.toLowerCase();
    const isFound = ({ id, title }) =>
      imdbIdsIn(q).includes(id) || (q && title.toLowerCase().startsWith(q));
    return state.works.filter(isFound).map(presentWork);
  });

  route('GET /items/:id/match', 'owner', ({ params }) => ({
    ...presentMatch(findItem(state, params.id)),
    hasCatalogue: state.works.length > 0,
  }));

  route('PUT /items/:id/match', 'owner', ({ params, body }) => {
    const item = findItem(state, params.id);
    const { workId } = parseOrRefuse(matchPick, body);
    if (workId && !findWork(workId)) {
      refuse(
        422,
        `The catalogue has no movie or series with the id ${workId}.`,
      );
    }
    pickOf.set(item.id, workId);
    describeBy(item, findWork(workId));
  });

  route('DELETE /items/:id/match', 'owner', ({ params }) => {
    pickOf.delete(params.id);
    describeBy(findItem(state, params.id), null);
  });
}
