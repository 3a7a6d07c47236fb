import { clockTimeIn } from '../clockTimes';

// "Interview_001" and "Interview_002" are two takes. A counter is a part's number
// only after a name that already holds the clip's number.
const SPANNED_NAMES = [
  // RED, Canon and Z CAM: A001_C004_0612XY_002
  /^(?<take>[A-Z]_?\d{3,4}_?[CLR]\d{3,4}.*)_0{1,2}(?<part>\d\d)$/i,
  // Canon XF-AVC: A001C004_240612XY_CANON02
  /^(?<take>[A-Z]\d{3}C\d{3}_\d{6}\w\w_[A-Z]{5})_?(?<part>\d\d)$/i,
  // DJI_0042_002
  /^(?<take>DJI_\d{4})_(?<part>\d{3})$/i,
  // GoPro: GX020042
  /^(?<series>G[HX])(?<part>\d\d)(?<take>\d{4})$/i,
];
const REDCODE_NAME = /^(?<take>.+)_(?<part>\d{3})$/;
const FRAME_NAME = /^(?<prefix>.*?)(?<digits>\d{0,9})$/s;
const PROXY_ENDING = /[ _-](?:p|proxy)$/i;

/** `{ take, partNo }` of a file that may be one of several that hold a take. */
export function takeOf({ stem, extension }) {
  const names = extension === 'r3d' ? [REDCODE_NAME] : SPANNED_NAMES;
  const match = names.map(name => name.exec(stem)).find(Boolean);
  const { series = '', take = stem, part = 1 } = match?.groups ?? {};
  return { take: series ? `${series}01${take}` : take, partNo: Number(part) };
}

export const isNamedProxy = stem => PROXY_ENDING.test(stem);

/** The take that a video would be the camera's proxy of. */
export const proxiedTakeOf = stem =>
  takeOf({ stem: stem.replace(PROXY_ENDING, '') }).take;

/** `{ prefix, digits }`: what a sequence's frames share, and this one's number. */
export const frameNameOf = stem => FRAME_NAME.exec(stem).groups;

/** The path of the frame that comes `count` after this one. */
export const laterFrame = (path, count) =>
  path.replace(/\d{1,9}(?=\.\w+$)/, digits =>
    String(Number(digits) + count).padStart(digits.length, '0'),
  );

/** Frames called "000001" or "frame_1" go by their folder's name. */
export function sequenceTitleOf({ folders, stem }) {
  const name = frameNameOf(stem).prefix.replace(/[ ._-]$/, '');
  return /\d/.test(name) ? name : folders.at(-1) ?? name;
}

function clipName({ folders, extension }, { title, key, partNo }) {
  const matchKey = [...folders, `${key}.${extension}`]
    .join('/')
    .normalize('NFC');
  return {
    kind: 'rawClip',
    title: title.normalize('NFC'),
    takenAt: [...folders, title].map(clockTimeIn).findLast(Boolean) ?? null,
    matchKey,
    versionKey: matchKey,
    partNo,
  };
}

export function readTakeName(parts) {
  const { take, partNo } = takeOf(parts);
  return clipName(parts, { title: take, key: take, partNo });
}

export const readSequenceName = parts =>
  clipName(parts, {
    title: sequenceTitleOf(parts),
    key: frameNameOf(parts.stem).prefix,
    partNo: 1,
  });
