import sumBy from 'lodash/sumBy';
import { isNotDownloaded, reasonFor } from '../../core/locationErrors';
import { withFile } from '../headers/openFile';
import { requireWhole } from '../headers/wholeness';
import { extensionOf } from '../paths';
import { warningFor } from '../readSidecar';
import { UnreadableFile } from '../unreadableFile';
import { firstStated, pictureOf } from './cameraMeta';
import { CLOSED_FORMATS, FORMAT_BY_EXTENSION } from './formats';
import { readArri } from './readArri';
import { readContainer } from './readContainer';
import { readDng } from './readDng';
import { readRed } from './readRed';
import { readSonyNotes } from './readSonyNotes';
import { DEFAULT_FRAME_RATE, framePathsOf, withRole } from './sequence';

const READER_BY_EXTENSION = {
  ari: readArri,
  arx: readArri,
  dng: readDng,
  r3d: readRed,
};

async function readOwnHeader(file) {
  const extension = extensionOf(file.path);
  const format = FORMAT_BY_EXTENSION[extension];
  await requireWhole(file);
  const header = await (READER_BY_EXTENSION[extension] ?? readContainer)(file);
  if (format) {
    return { ...header, format, codec: format };
  }
  if (!header.format || !header.durationSec) {
    throw new UnreadableFile('It is damaged, or is not a video.');
  }
  return header;
}

/** A sidecar that can't be read adds a warning, and the clip is still listed. */
const readSidecar = ({ open, warnings }, file, read) =>
  withFile(open, file, read).catch(error => {
    if (!(error instanceof UnreadableFile || isNotDownloaded(error))) {
      throw error;
    }
    warnings.push(warningFor(file, reasonFor(error), error));
    return null;
  });

/** What the camera's proxy adds to a closed format. Its picture is not the clip's. */
async function readProxies(input) {
  const headers = [];
  for (const file of withRole(input.sidecars.companions, 'proxy')) {
    headers.push(await readSidecar(input, file, readOwnHeader));
  }
  const proxySec = sumBy(headers, header => header?.durationSec ?? 0);
  return {
    ...headers[0],
    codec: null,
    width: null,
    height: null,
    durationSec: proxySec,
    proxySec,
  };
}

function lengthOfSequence({ companions }, header) {
  const frameRate = pictureOf(header).frameRate ?? DEFAULT_FRAME_RATE;
  return { durationSec: framePathsOf(companions).length / frameRate };
}

/** Opening an online-only file would download it, but its proxy may be here. */
async function readOnlineOnly(input) {
  const { path, mayOpenProxy } = input.file;
  return firstStated(
    { format: FORMAT_BY_EXTENSION[extensionOf(path)] },
    mayOpenProxy && (await readProxies(input)),
  );
}

/** All that a clip's file, its camera's notes and its camera's proxy say. */
export async function readClipHeader(input) {
  const { file, sidecars, open } = input;
  if (file.isOnlineOnly) {
    return readOnlineOnly(input);
  }
  const own = await withFile(open, file, readOwnHeader);
  return firstStated(
    sidecars.notes && (await readSidecar(input, sidecars.notes, readSonyNotes)),
    own,
    CLOSED_FORMATS.includes(own.format)
      ? await readProxies(input)
      : lengthOfSequence(sidecars, own),
  );
}
