import { folderOf } from '../../core/paths';
import { localClockTime } from '../clockTimes';
import { timeInTags } from '../describe/describeShot';
import { clipHeaderOf } from '../describe/readers';
import { toItem } from '../describe/toItem';
import { framePicture } from '../pictures';
import { yearIn } from '../text';
import { cameraMetaOf, pictureOf } from './cameraMeta';
import { CLOSED_FORMATS, DEVELOPED_FORMATS } from './formats';
import { STILL_SHARE, withRole } from './sequence';

function stillOf({ format, proxySec }, { file, sidecars }) {
  if (DEVELOPED_FORMATS.includes(format)) {
    return { ...framePicture(file), from: 'developed' };
  }
  if (!CLOSED_FORMATS.includes(format)) {
    return framePicture(file);
  }
  const [proxy] = withRole(sidecars.companions, 'proxy');
  const moment = {
    from: 'moment',
    path: file.path,
    atSec: proxySec * STILL_SHARE,
  };
  return proxySec && { ...framePicture(proxy), ...moment };
}

const takenAtOf = ({ takenAt, createdMs }, { name, file }) =>
  timeInTags({ tags: { shotAt: takenAt }, createdMs }, name.takenAt) ??
  name.takenAt ??
  localClockTime(file.modifiedMs);

export async function describeClip(input) {
  const { name, file, sidecars } = input;
  const { kind, title, matchKey } = name;
  const header = await clipHeaderOf(input);
  const { durationSec, hdr } = header;
  const own = {
    kind,
    title,
    matchKey,
    folder: folderOf(file.path),
    durationSec,
  };

  // A take's first file describes it, and the others add only their length.
  if (sidecars.isLaterPart) {
    return { item: toItem(own, { durationSec: file.isOnlineOnly ? null : 0 }) };
  }
  const takenAt = takenAtOf(header, input);
  return {
    item: toItem(own, pictureOf(header), {
      hdr,
      takenAt,
      year: yearIn(takenAt),
      cameraMeta: cameraMetaOf(header),
      artwork: { primary: durationSec > 0 && stillOf(header, input) },
    }),
  };
}
