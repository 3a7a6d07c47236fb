import { createHash } from 'node:crypto';
import { DOWNLOAD_QUALITIES } from '../../contract/downloads';
import { findItem, presentItem } from './present';
import { tracksOf } from './playback';

const ORIGINAL_BYTES = 48_000;

/** The bytes of an item's download. They are others once a test changes its `revision`. */
export function downloadFileOf(item, quality = 'original') {
  const { id, revision = 1, sizeBytes = ORIGINAL_BYTES } = item;
  const name = `${id}-${revision}-${quality}`;
  const outputLength = Math.ceil(
    sizeBytes / (DOWNLOAD_QUALITIES.indexOf(quality) + 1),
  );
  return {
    etag: `"${name}"`,
    bytes: createHash('shake128', { outputLength }).update(name).digest(),
  };
}

/** Every file is ready at once. A test may give an item a `preparedFraction`, or mark it `isForbidden`. */
export function downloadRoutes({ route, state }) {
  const itemsAmong = ids => state.items.filter(item => ids.includes(item.id));

  route('POST /downloads/:id', ({ params, body }) => {
    const item = findItem(state, params.id);
    const {
      durationSec,
      introStartSec,
      introEndSec,
      preparedFraction = 1,
    } = item;
    const { bytes, etag } = downloadFileOf(item, body.quality);
    const isPrepared = body.quality !== 'original' || preparedFraction < 1;
    const file =
      preparedFraction < 1
        ? { state: 'preparing', url: null, bytesTotal: null, etag: null }
        : {
            state: 'ready',
            url: `downloads/${item.id}/${body.quality}/media.mp4`,
            bytesTotal: bytes.length,
            etag,
          };
    return {
      ...file,
      ...tracksOf(item, body),
      ...(isPrepared && {
        preparedId: item.id,
        preparedFraction,
        estimatedBytes: bytes.length,
      }),
      durationSec,
      introStartSec,
      introEndSec,
      chapters: [],
    };
  });

  route('POST /downloads/sizes', ({ body }) =>
    itemsAmong(body.itemIds).map(item => {
      const sizeAt = quality => ({
        bytes: downloadFileOf(item, quality).bytes.length,
        isExact: quality === 'original',
      });
      return {
        itemId: item.id,
        sizes: Object.fromEntries(
          DOWNLOAD_QUALITIES.map(one => [one, sizeAt(one)]),
        ),
      };
    }),
  );

  route('POST /downloads/review', ({ profile, body }) => {
    const items = itemsAmong(body.itemIds);
    return {
      items: items
        .filter(item => !item.isForbidden)
        .map(item => presentItem(state, profile, item)),
      forbiddenIds: items.filter(item => item.isForbidden).map(item => item.id),
    };
  });

  route('POST /downloads/forbidden', 'device', ({ body }) => ({
    forbiddenIds: itemsAmong(body.itemIds)
      .filter(item => item.isForbidden)
      .map(item => item.id),
  }));

  route('DELETE /downloads/prepared/:id', () => {});
}
