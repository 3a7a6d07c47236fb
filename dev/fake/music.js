import { randomUUID } from 'node:crypto';
import uniq from 'lodash/uniq';
import { findItem, presentItem } from './present';

/** A test may give a track `lyrics`. An artist's tracks are those credited to its title. */
export function musicRoutes({ route, state }) {
  const tracks = () => state.items.filter(item => item.kind === 'track');
  const listOf = (profile, items) => ({
    items: items.map(item => presentItem(state, profile, item)),
  });
  const matching = ({ artistId, genre, mood }) =>
    tracks().filter(
      track =>
        (!artistId || track.artist === findItem(state, artistId).title) &&
        (!genre || track.genres.includes(genre)) &&
        (!mood || track.moods.includes(mood)),
    );

  route('POST /music/addresses', ({ body }) => ({
    addresses: uniq(body.itemIds).map(itemId => ({
      itemId,
      url: state.items.some(item => item.id === itemId)
        ? `music/play/${randomUUID()}/original.mp3`
        : null,
    })),
  }));

  route('GET /music/shuffle', ({ profile, query }) =>
    listOf(profile, matching(query)),
  );

  route('GET /music/labels', () => ({
    genres: uniq(tracks().flatMap(track => track.genres)),
    moods: uniq(tracks().flatMap(track => track.moods)),
  }));

  route('GET /music/artists/:id/tracks', ({ profile, params }) =>
    listOf(profile, matching({ artistId: params.id })),
  );

  route('GET /items/:id/artists', ({ profile, params }) => {
    const { artist } = findItem(state, params.id);
    const isCredited = item => item.kind === 'artist' && item.title === artist;
    return listOf(profile, state.items.filter(isCredited));
  });

  route(
    'GET /items/:id/lyrics',
    ({ params }) =>
      findItem(state, params.id).lyrics ?? { isTimed: false, lines: [] },
  );
}
