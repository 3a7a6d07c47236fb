import { downloadFileOf } from '../../dev/fake/downloads';
import { HOME_URL } from './createTestServices';
import { createWatchingPhone, settle } from './watch';

export const CHUNK_BYTES = 4000;
export const CHUNK_MS = 100;
/** Long enough for any download in these tests, with its retries. */
export const AMPLE_MS = 60_000;

const PICTURE = { bytes: Buffer.from('a picture'), etag: '"picture"' };

/**
 * Sends the fake server's downloads and pictures to `platform.transfers`, a chunk
 * at a time on Jest's fake timers. `cut()` breaks the open connections,
 * `refuseNext(status)` fails one request, and `ranges` lists what was asked for.
 */
export function serveFiles(server) {
  const wire = {
    ranges: [],
    fetch,
    cut: () => (cutCount += 1),
    refuseNext: status => refusals.push(status),
  };
  const refusals = [];
  let cutCount = 0;

  function fileAt(url) {
    const [folder, itemId, quality] = url.slice(HOME_URL.length).split('/');
    const item = server.state.items.find(({ id }) => id === itemId);
    return folder === 'downloads' ? downloadFileOf(item, quality) : PICTURE;
  }

  async function* chunksOf(bytes) {
    const cutsBefore = cutCount;
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      await new Promise(resolve => setTimeout(resolve, CHUNK_MS));
      if (cutCount > cutsBefore) {
        throw new Error('The connection was cut');
      }
      yield bytes.subarray(start, start + CHUNK_BYTES);
    }
  }

  async function fetch(url, { headers }) {
    const { bytes, etag } = fileAt(url);
    const isPartial = headers['If-Range'] === etag;
    const start = isPartial ? Number(headers.Range.match(/\d+/)) : 0;
    const refusal = headers.Range && refusals.shift();
    if (headers.Range) {
      wire.ranges.push(headers.Range);
    }
    return {
      status: refusal ?? (isPartial ? 206 : 200),
      headers: new Map([['etag', etag]]),
      body: chunksOf(refusal ? Buffer.from('Refused') : bytes.subarray(start)),
    };
  }

  return wire;
}

/** A watching phone (see watch.js) with helpers for downloads, which take an item's title. */
export async function createDownloadingPhone(options) {
  const phone = await createWatchingPhone(options);
  const { platform, server, itemNamed } = phone;
  const wire = serveFiles(server);
  platform.transfers.fetch = wire.fetch;
  let { services } = phone;

  const downloadOf = title => services.downloads.find(itemNamed(title).id);

  function queue(titles, selection) {
    const items = titles.map(title => ({ ...itemNamed(title) }));
    services.downloads.add({
      items,
      title: titles[0],
      quality: 'original',
      ...selection,
    });
  }

  return {
    ...phone,
    wire,
    queue,
    downloadOf,
    states: () => services.downloads.all().map(({ state }) => state),
    async download(titles, selection) {
      queue(titles, selection);
      await settle(AMPLE_MS);
    },
    isServersFile(title) {
      const { localPath, quality } = downloadOf(title);
      return downloadFileOf(itemNamed(title), quality).bytes.equals(
        platform.files.contents.get(localPath),
      );
    },
    restart() {
      services = phone.restart();
      return services;
    },
  };
}
