import uniq from 'lodash/uniq';
import { aboutKind, FILM_AND_TV_WORKS } from '../../contract/kinds';
import { letsThrough } from '../../contract/profileLimits';
import {
  limitsPreview,
  NO_LIMITS,
  titlesPreview,
} from '../../contract/profiles';
import { pageOf, presentItem } from './present';
import { parseOrRefuse, refuse } from './refuse';

// A profile keeps its `picks` as `{ isAllowed, upToAge }` by the title's id. The
// fake's other lists apply no limits.

/** The profile as the body of a POST or PATCH leaves it. */
export function withChanges(
  profile,
  { newPicks = [], clearsPicks, ...fields },
) {
  const picks = clearsPicks || fields.isOwner ? {} : { ...profile.picks };
  for (const { itemId, ...pick } of newPicks) {
    if (pick.isAllowed === null) {
      delete picks[itemId];
    } else {
      picks[itemId] = pick;
    }
  }
  return { ...profile, ...fields, picks };
}

const minAgeOf = item => item.minAge ?? null;

const minAgesOf = (state, titleId) =>
  uniq(
    state.items
      .filter(item => item.id === titleId || item.seriesId === titleId)
      .map(minAgeOf),
  );

export const describePicks = (state, { picks = {} }) =>
  Object.fromEntries(
    Object.entries(picks).map(([id, pick]) => [
      id,
      { ...pick, minAges: minAgesOf(state, id) },
    ]),
  );

const isInSources = ({ sourceIds }, item) =>
  !sourceIds || sourceIds.includes(item.sourceId ?? item.subscriptionId);

export function sees(profile, item) {
  const limits = { ...NO_LIMITS, ...profile };
  const pick = profile.picks?.[item.seriesId ?? item.id];
  const minAge = aboutKind(item.kind).needsRating
    ? minAgeOf(item)
    : item.minAge ?? 0;
  return isInSources(limits, item) && letsThrough(limits, pick, minAge);
}

const ONLY = {
  seen: sees,
  unseen: (profile, item) => !sees(profile, item),
  unrated: (_, item) => minAgeOf(item) === null,
  ratedSince: (profile, item) =>
    Boolean(profile.picks[item.id]?.isAllowed) && !sees(profile, item),
};

const isFound = ({ title, genres }, q) =>
  title.toLowerCase().includes(q.toLowerCase()) ||
  genres.some(genre => genre.toLowerCase() === q.toLowerCase());

export function limitRoutes({ route, state }) {
  const titles = () =>
    state.items
      .filter(item => FILM_AND_TV_WORKS.includes(item.kind))
      .sort((a, b) => a.title.localeCompare(b.title));
  const savedProfile = ({ profileId }) =>
    profileId
      ? state.profiles.find(({ id }) => id === profileId) ??
        refuse(404, 'That profile no longer exists.')
      : {};

  route('POST /limits-preview', 'owner', ({ body }) => {
    const changes = parseOrRefuse(limitsPreview, body);
    const tried = withChanges(savedProfile(changes), changes);
    const count = (items, only) =>
      items.filter(item => ONLY[only](tried, item)).length;
    function countsOf(kind) {
      const all = titles().filter(item => item.kind === kind);
      return { seenCount: count(all, 'seen'), total: all.length };
    }
    return {
      movies: countsOf('movie'),
      series: countsOf('series'),
      ratedSinceCount: count(titles(), 'ratedSince'),
    };
  });

  route('POST /limits-preview/titles', 'owner', ({ body, profile }) => {
    const request = parseOrRefuse(titlesPreview, body);
    const { kind, only, q } = request;
    const saved = savedProfile(request);
    const tried = withChanges(saved, request);
    const found = titles()
      .filter(item => isInSources(tried, item) && isFound(item, q))
      .filter(item => !kind || item.kind === kind)
      .filter(item => !only || ONLY[only](tried, item))
      .map(item => ({
        ...presentItem(state, profile, item),
        ageRating: item.ageRating ?? null,
        minAge: minAgeOf(item),
        minAges: minAgesOf(state, item.id),
        pick: saved.picks?.[item.id] ?? null,
      }));
    return pageOf(found, request);
  });

  // A test may put items in `hiddenItems`, which no list shows.
  route('GET /library/hidden', ({ profile, query }) => {
    const hidden = [...state.items, ...(state.hiddenItems ?? [])]
      .filter(item => !query.kind || item.kind === query.kind)
      .filter(item => !sees(profile, item));
    if (hidden.some(item => sees({ ...profile, ageLimit: null }, item))) {
      return { reason: 'age' };
    }
    return { reason: hidden.length > 0 ? 'choice' : null };
  });
}
