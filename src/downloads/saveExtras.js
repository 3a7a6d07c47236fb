import { aboutKind } from '../../contract/kinds';
import { fetchItem } from '../api/items';
import { fetchCues } from '../api/playback';
import { parentIdOf } from '../lib/downloadGroups';

const PICTURE_WIDTH_PX = 780;
const WIDE_PICTURE_WIDTH_PX = 1280;
const STREAM_FIELDS = [
  'versionId',
  'durationSec',
  'width',
  'height',
  'audioTrackId',
  'chapters',
  'introStartSec',
  'introEndSec',
  'creditsStartSec',
];

/** A missing or damaged picture or subtitle track is left out. Other failures are tried again. */
function skipIfUnavailable(error) {
  if (![404, 422].includes(error.status)) {
    throw error;
  }
  return null;
}

async function saveSubtitles({ files, client, download, signal }, tracks = []) {
  const saved = [];
  for (const { cuesUrl, ...track } of tracks.filter(one => !one.isPicture)) {
    const cues = await fetchCues(client, cuesUrl, { signal }).catch(
      skipIfUnavailable,
    );
    if (cues) {
      const cuesPath = `${download.folder}/cues-${saved.length}.json`;
      await files.writeText(cuesPath, JSON.stringify(cues));
      saved.push({ ...track, url: null, cuesPath });
    }
  }
  return saved;
}

async function savePictures(
  { pictureFolder, download, transfer, update },
  items,
) {
  async function save(url, widthPx) {
    if (!(await pictureFolder.has(url))) {
      const fetchedPath = `${download.folder}/picture`;
      await transfer({ url: `${url}?width=${widthPx}`, path: fetchedPath });
      await pictureFolder.add(url, fetchedPath);
    }
    return pictureFolder.pathOf(url);
  }

  const widthByUrl = new Map(
    items.flatMap(({ kind, artworkUrl, backdropUrl, logoUrl }) => [
      [
        artworkUrl,
        aboutKind(kind).shape === 'still'
          ? WIDE_PICTURE_WIDTH_PX
          : PICTURE_WIDTH_PX,
      ],
      [backdropUrl, WIDE_PICTURE_WIDTH_PX],
      [logoUrl, PICTURE_WIDTH_PX],
    ]),
  );
  let { pictures } = download;
  for (const [url, widthPx] of widthByUrl) {
    const path = url && (await save(url, widthPx).catch(skipIfUnavailable));
    if (path) {
      pictures = { ...pictures, [url]: path };
      update({ pictures });
    }
  }
}

async function fetchParent({ client, store, signal }, item) {
  const parentId = parentIdOf(item);
  if (!parentId) {
    return null;
  }
  const parent =
    store.details.read(parentId)?.item ??
    (await fetchItem(client, parentId, { signal }));
  return { ...parent, children: [] };
}

/** Saves what plays and shows beside the media: details, markers, artwork and subtitles. */
export async function saveExtras(
  { files, client, store, pictureFolder, download, signal, transfer, update },
  offer,
) {
  const item = await fetchItem(client, download.itemId, { signal });
  const parent = await fetchParent({ client, store, signal }, item);
  await savePictures(
    { pictureFolder, download, transfer, update },
    parent ? [item, parent] : [item],
  );
  const stream = {
    ...Object.fromEntries(STREAM_FIELDS.map(name => [name, offer[name]])),
    audioTracks: offer.audioTracks.filter(
      ({ id }) => id === offer.audioTrackId,
    ),
    subtitleTracks: await saveSubtitles(
      { files, client, download, signal },
      offer.subtitleTracks,
    ),
  };
  if (signal.aborted) {
    return;
  }
  if (parent) {
    store.details.write(parent.id, { item: parent });
  }
  store.details.write(item.id, { item, stream });
  const { artworkUrl, artworkType, backdropUrl } = item;
  update({
    hasExtras: true,
    item: { ...store.get(item.id).item, artworkUrl, artworkType, backdropUrl },
  });
}
