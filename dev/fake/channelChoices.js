import uniq from 'lodash/uniq';
import { CHANNEL_KINDS, idsIn } from '../../contract/channelRules';
import { aboutKind } from '../../contract/kinds';
import { namesIn } from './channelPlans';

const choice = (value, label, hint = null, kind = null) => ({
  value,
  label,
  hint,
  kind,
});

const labels = labelsOf => state =>
  uniq(state.items.flatMap(labelsOf))
    .filter(Boolean)
    .sort()
    .map(name => choice(name, name));

const titled = isWanted => state =>
  state.items.filter(isWanted).map(item => {
    const hint = item.seriesTitle ?? item.artist ?? item.year?.toString();
    return choice(item.id, item.title, hint, item.kind);
  });

const named = rows => rows.map(({ id, name }) => choice(id, name));

const CHOICES = {
  genres: labels(item => item.genres),
  moods: labels(item => item.moods),
  people: labels(namesIn),
  collections: labels(item => item.collection),
  seriesIds: titled(({ kind }) => aboutKind(kind).isShow),
  itemIds: titled(({ kind }) => [...CHANNEL_KINDS, 'album'].includes(kind)),
  folders: state =>
    state.sources.map(({ id, name }) =>
      choice({ sourceId: id, path: '' }, name),
    ),
  playlistIds: (state, profile) =>
    named(state.playlists.filter(({ profileId }) => profileId === profile.id)),
  profiles: state => named(state.profiles),
  episodes: (state, _, { seriesId }) =>
    state.items
      .filter(item => item.seriesId === seriesId)
      .map(({ id, title, season, episode, kind }) =>
        choice(id, title, `S${season} E${episode}`, kind),
      ),
};

export const choicesOf = (state, profile, query) => ({
  choices: CHOICES[query.rule](state, profile, query).filter(({ label }) =>
    label.toLowerCase().includes(query.q.toLowerCase()),
  ),
  hasMore: false,
});

/** The name of each id that a channel holds. */
export function namesOf(state, channel) {
  const ids = idsIn(channel);
  return Object.fromEntries(
    [...state.items, ...state.sources, ...state.playlists, ...state.profiles]
      .filter(({ id }) => ids.includes(id))
      .map(({ id, title, name }) => [id, title ?? name]),
  );
}
