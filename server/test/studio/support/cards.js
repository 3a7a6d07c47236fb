import fs from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import range from 'lodash/range';
import { encodeDng } from '../../../../dev/samples/media/encodeDng';
import { makeMedia, writeFile } from '../../support/media';
import { CHART } from './chart';

/** How the generated sensor sees white under a household bulb. */
export const TUNGSTEN = [0.72, 1, 0.42];

const SHOT = {
  camera: {
    make: 'Orrery',
    model: 'Cine 4',
    lens: 'Prime 35',
    focalLengthMm: 35,
    aperture: 2.8,
    iso: 800,
  },
  takenAt: dayjs('2026-06-12T23:40:05'),
  timecode: '23:40:05:12',
  reel: 'A001',
  frameRate: 24,
  neutral: TUNGSTEN,
};

export const framePath = (folder, frameNo) =>
  path.join(
    folder,
    `${path.basename(folder)}_${String(frameNo).padStart(6, '0')}.dng`,
  );

export const chartFrame = (shot, picture = CHART) =>
  encodeDng(picture, { ...SHOT, ...shot });

/** A CinemaDNG folder of the colour chart. */
export async function shootChart(folder, { frames = 12, ...shot } = {}) {
  const frame = chartFrame(shot);
  for (const frameNo of range(frames)) {
    await writeFile(framePath(folder, frameNo), frame);
  }
}

/** A second of QuickTime under any name, as ProRes unless `options` say otherwise. */
export const recordMovie = (file, options = '', tags = {}) =>
  makeMedia(
    file,
    '-f lavfi -i testsrc2=s=256x144:r=25:d=1 -f lavfi -i sine=d=1:r=48000',
    '-c:v prores -pix_fmt yuv422p10le -c:a pcm_s16le -f mov',
    Object.keys(tags).length > 0 ? '-movflags use_metadata_tags' : '',
    Object.entries(tags).flatMap(tag => ['-metadata', tag.join('=')]),
    options,
  );

/** The header of an .R3D file, with `[tag, bytes]` entries, and no frames. */
export function redHeader(entries) {
  const head = Buffer.alloc(0x5e);
  head.write('\0\0\x04\0RED2', 'latin1');
  head.writeUInt32BE(6144, 0x4c);
  head.writeUInt32BE(3240, 0x50);
  head.writeUInt16BE(1001, 0x56);
  head.writeUInt32BE(24000, 0x58);
  const listed = [[0x1000, '01:00:00:00'], ...entries].map(([tag, value]) => {
    const entry = Buffer.concat([Buffer.alloc(4), Buffer.from(value)]);
    entry.writeUInt16BE(entry.length);
    entry.writeUInt16BE(tag, 2);
    return entry;
  });
  return Buffer.concat([head, ...listed], 1024);
}

/** An MXF file whose picture is in no coding that ffmpeg knows. */
export async function recordUnknownMxf(file, company) {
  await recordMovie(file, `-f mxf -metadata company_name=${company}`);
  const proResLabels = /040102020306..00|0d010301021c0100|69637066/g;
  const hex = (await fs.readFile(file, 'hex')).replace(proResLabels, label =>
    'f'.repeat(label.length),
  );
  await fs.writeFile(file, hex, 'hex');
}
