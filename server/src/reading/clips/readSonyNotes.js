import { XMLParser } from 'fast-xml-parser';
import { decodeXml } from '../../core/decodeText';
import { clockTimeIn } from '../clockTimes';
import { UnreadableFile } from '../unreadableFile';

const MAX_BYTES = 1024 * 1024;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

function parse(bytes) {
  try {
    return parser.parse(decodeXml(bytes)).NonRealTimeMeta;
  } catch {
    return null;
  }
}

/** What the M01.XML file beside an XAVC clip says. */
export async function readSonyNotes({ read }) {
  const notes = parse(await read(0, MAX_BYTES));
  if (!notes) {
    throw new UnreadableFile("It is damaged, or is not a camera's XML file.");
  }
  return {
    make: notes.Device?.manufacturer,
    model: notes.Device?.modelName,
    lens: notes.Lens?.modelName,
    takenAt: clockTimeIn(notes.CreationDate?.value),
  };
}
