import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { aboutKind } from '../../contract/kinds';
import { fetchItem } from '../api/items';
import { fetchCues } from '../api/playback';
import { parentIdOf } from '../lib/downloadGroups';
import { transferFile } from './transferFile';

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

/** A missing or damaged picture or subtitle track is left out. Other failures may pass. */
function unlessHopeless(error) {
  if (![404, 422].includes(error.status)) {
    throw error;
  }
  return null;
}

async function saveSubtitles(
  { client, platform, download, signal },
  tracks = [],
) {
  const saved = [];
  for (const { cuesUrl, ...track } of tracks.filter(one => !one.isPicture)) {
    const cues = await fetchCues(client, cuesUrl, { signal }).catch(
      unlessHopeless,
    );
    if (cues) {
      const cuesPath = `${download.folder}/cues-${saved.length}.json`;
      await platform.files.writeText(cuesPath, JSON.stringify(cues));
      saved.push({ ...track, url: null, cuesPath });
    }
  }
  return saved;
}

/** Episodes and tracks share pictures, so those lie in one folder, named by address. */
async function savePicture(attempt, url, widthPx) {
  const { platform, download, profileFolder, inTurn } = attempt;
  const { files } = platform;
  const path = `${profileFolder}/pictures/${bytesToHex(
    sha256(utf8ToBytes(url)),
  )}.jpg`;
  if (!(await files.size(path))) {
    const arriving = `${download.folder}/picture`;
    await transferFile(attempt, {
      url: `${url}?width=${widthPx}`,
      path: arriving,
    });
    await inTurn(async () =>
      (await files.size(path))
        ? files.remove(arriving)
        : files.move(arriving, path),
    );
  }
  return path;
}

async function savePictures(attempt, items) {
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
  let { pictures } = attempt.download;
  for (const [url, widthPx] of widthByUrl) {
    const path =
      url && (await savePicture(attempt, url, widthPx).catch(unlessHopeless));
    if (path) {
      pictures = { ...pictures, [url]: path };
      attempt.update({ pictures });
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
export async function saveExtras(attempt, offer) {
  const { client, store, download, signal } = attempt;
  const item = await fetchItem(client, download.itemId, { signal });
  const parent = await fetchParent(attempt, item);
  await savePictures(attempt, parent ? [item, parent] : [item]);
  const stream = {
    ...Object.fromEntries(STREAM_FIELDS.map(name => [name, offer[name]])),
    audioTracks: offer.audioTracks.filter(
      ({ id }) => id === offer.audioTrackId,
    ),
    subtitleTracks: await saveSubtitles(attempt, offer.subtitleTracks),
  };
  if (signal.aborted) {
    return;
  }
  if (parent) {
    store.details.write(parent.id, { item: parent });
  }
  store.details.write(item.id, { item, stream });
  const { artworkUrl, backdropUrl } = item;
  attempt.update({
    hasExtras: true,
    item: { ...store.get(item.id).item, artworkUrl, backdropUrl },
  });
}
