import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createTurns } from '../utils/createTurns';

/**
 * The pictures of one profile's downloads. Episodes and tracks share pictures,
 * so all lie in one folder, and each is named after its address.
 */
export function createPictureFolder({ files, profileFolder }) {
  const inTurn = createTurns();

  function pathOf(url) {
    const name = bytesToHex(sha256(utf8ToBytes(url)));
    return `${profileFolder}/pictures/${name}.jpg`;
  }

  const has = async url => Boolean(await files.size(pathOf(url)));

  /** Moves a fetched picture in, unless another download has added it meanwhile. */
  const add = (url, fetchedPath) =>
    inTurn(async () =>
      (await has(url))
        ? files.remove(fetchedPath)
        : files.move(fetchedPath, pathOf(url)),
    );

  return { pathOf, has, add };
}
