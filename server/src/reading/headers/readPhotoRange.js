import { boxesAt, boxesIn } from '../../formats/mp4Boxes';

// The codes of ITU-T H.273, under the names that a video's probe uses.
const HDR_BY_TRANSFER = { 16: 'hdr10', 18: 'hlg' };
const PRIMARIES = { 1: 'bt709', 9: 'bt2020', 12: 'smpte432' };
const VERSION_AND_FLAGS_BYTES = 4;
const CODES_IN_PROFILE = 'cicp\0\0\0\0';

const idBytesOf = box => (box[0] === 0 ? 2 : 4);

/** The places of an image's properties in the file's list of them, from 1. */
function placesOf(imageId, ipma) {
  const idBytes = idBytesOf(ipma);
  const placeBytes = 1 + (ipma[3] % 2);
  // The top bit says only whether the property may be ignored.
  const placeAt = at =>
    ipma.readUIntBE(at, placeBytes) % (256 ** placeBytes / 2);
  for (let at = VERSION_AND_FLAGS_BYTES + 4; at < ipma.length; ) {
    const length = ipma.readUInt8(at + idBytes);
    const first = at + idBytes + 1;
    if (ipma.readUIntBE(at, idBytes) === imageId) {
      return Array.from({ length }, (_, n) => placeAt(first + n * placeBytes));
    }
    at = first + length * placeBytes;
  }
  return [];
}

/** The first of the images that an image is put together from, if there are any. */
function firstTileOf(imageId, meta) {
  for (const iref of boxesAt(meta, 'iref')) {
    const idBytes = idBytesOf(iref);
    const links = iref.subarray(VERSION_AND_FLAGS_BYTES);
    for (const link of boxesAt(links, 'dimg')) {
      if (link.readUIntBE(0, idBytes) === imageId) {
        return link.readUIntBE(idBytes + 2, idBytes);
      }
    }
  }
  return null;
}

/** Only the main image counts, since a gain map beside it has colours of its own. */
function colourBoxesOf(bytes) {
  const [whole] = boxesAt(bytes, 'meta');
  const meta = whole.subarray(VERSION_AND_FLAGS_BYTES);
  const [pitm] = boxesAt(meta, 'pitm');
  const [ipma] = boxesAt(meta, 'iprp', 'ipma');
  const [ipco] = boxesAt(meta, 'iprp', 'ipco');
  const mainId = pitm.readUIntBE(VERSION_AND_FLAGS_BYTES, idBytesOf(pitm));
  const properties = [...boxesIn(ipco)];
  const coloursOf = id =>
    placesOf(id, ipma)
      .map(place => properties[place - 1])
      .filter(property => property?.type === 'colr');
  const own = coloursOf(mainId);
  return own.length > 0 ? own : coloursOf(firstTileOf(mainId, meta));
}

/** `[primaries, transfer]`, which a box states by itself or in an ICC profile. */
function codesIn({ content }) {
  if (content.toString('latin1', 0, 4) === 'nclx') {
    return [content.readUInt16BE(4), content.readUInt16BE(6)];
  }
  const at = content.indexOf(CODES_IN_PROFILE);
  return at < 0 ? [] : content.subarray(at + CODES_IN_PROFILE.length);
}

/** `{ hdr, primaries }` from the start of an AVIF or HEIC photo in HDR, or else null. */
export function readPhotoRange(bytes) {
  if (bytes.toString('latin1', 4, 8) !== 'ftyp') {
    return null;
  }
  try {
    const ranges = colourBoxesOf(bytes)
      .map(codesIn)
      .map(([primaries, transfer]) => ({
        hdr: HDR_BY_TRANSFER[transfer],
        primaries: PRIMARIES[primaries],
      }));
    return ranges.find(range => range.hdr) ?? null;
  } catch {
    // Whether a file with broken boxes can be shown is for its decoder to say.
    return null;
  }
}
