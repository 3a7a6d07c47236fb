import { presentItem } from './present';

function textsOf(item, field = 'all') {
  const byField = {
    title: item.title,
    actor: item.people
      .filter(({ role }) => role === 'actor')
      .map(({ name }) => name),
    artist: item.artist,
    album: item.album,
    genre: item.genres,
    year: item.year,
    mood: item.moods,
  };
  const chosen = field === 'all' ? Object.values(byField) : [byField[field]];
  return chosen.flat().filter(Boolean).map(String);
}

export function searchRoutes({ route, state }) {
  route('GET /search', ({ profile, query }) => {
    const { q, field, limit = 20 } = query;
    const isMatch = text => text.toLowerCase().includes(q.toLowerCase());
    const found = state.items.flatMap(item => {
      const text = textsOf(item, field).find(isMatch);
      const matched = text === item.title ? undefined : text;
      return text ? [{ ...presentItem(state, profile, item), matched }] : [];
    });
    const kinds = [...new Set(found.map(item => item.kind))].filter(
      kind => !query.kind || kind === query.kind,
    );
    return {
      groups: kinds.map(kind => ({
        kind,
        items: found.filter(item => item.kind === kind).slice(0, limit),
      })),
    };
  });
}
