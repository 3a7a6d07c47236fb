import { findItem, pageOf, presentItem } from './present';

const READY = {
  state: 'ready',
  fraction: null,
  reason: null,
  playsFrom: 'original',
  sourceName: 'Cards',
  sizeBytes: 2e9,
  fileCount: 1,
  filmstrip: [],
};

/** A `rawClip` item is ready to play, unless its `clip` says otherwise. */
export function studioRoutes({ route, state }) {
  const clipOf = item => ({ ...READY, ...item.clip });

  function listed(profile, item) {
    const clip = clipOf(item);
    return {
      ...presentItem(state, profile, item),
      camera: item.cameraMeta.camera,
      format: item.cameraMeta.format,
      developedFraction: clip.state === 'developing' ? clip.fraction : null,
    };
  }

  route('GET /clips', ({ profile, query }) => {
    const clips = state.items
      .filter(item => item.kind === 'rawClip')
      .map(item => listed(profile, item))
      .sort((a, b) => b.takenAt.localeCompare(a.takenAt));
    const namesOf = field =>
      [...new Set(clips.map(clip => clip[field]))].sort();
    const isWanted = clip =>
      ['camera', 'format'].every(
        field => !query[field] || clip[field] === query[field],
      );
    return {
      ...pageOf(clips.filter(isWanted), query),
      cameras: namesOf('camera'),
      formats: namesOf('format'),
      isDeveloping: clips.some(clip => clip.developedFraction !== null),
    };
  });

  route('GET /clips/:id', ({ params }) => clipOf(findItem(state, params.id)));

  route('POST /clips/:id/proxy', ({ params }) => {
    findItem(state, params.id).clip.state = 'developing';
  });
}
