import fs from 'node:fs/promises';
import { makeMedia } from '../../support/media';

export const CUE_SEC = 4;
export const CLIP_SEC = 6;

/** x264 with reordered frames, and a keyframe only every `frames`. */
export const h264 = frames =>
  `-c:v libx264 -preset veryfast -g ${frames} -sc_threshold 0 -pix_fmt yuv420p`;

export const hevc = frames =>
  `-c:v libx265 -preset ultrafast -x265-params keyint=${frames}:scenecut=0:log-level=none`;

/**
 * Makes a clip that is black and silent until `cueSec`, and then white with a
 * tone, so that picture and sound can each be checked against the clock.
 */
export const clapper =
  (
    options,
    {
      rate = 25,
      videoSec = CLIP_SEC,
      audioSec = videoSec,
      cueSec = CUE_SEC,
    } = {},
  ) =>
  file =>
    makeMedia(
      file,
      `-f lavfi -i color=black:s=160x90:r=${rate}:d=${videoSec},drawbox=c=white:t=fill:enable='gte(t,${cueSec})'`,
      `-f lavfi -i aevalsrc='gte(t,${cueSec})*sin(2764*t)/2':d=${audioSec}:s=44100`,
      options,
    );

/** Overwrites bytes of an MP4, counted from the name of its first such box. */
async function patchBox(file, type, offset, hex) {
  const bytes = await fs.readFile(file);
  bytes.write(hex, bytes.indexOf(type, bytes.indexOf('moov')) + offset, 'hex');
  await fs.writeFile(file, bytes);
}

/** Marks an MP4 as a phone held upright does. ffmpeg's option for it varies. */
export const turnClockwise = file =>
  patchBox(file, 'tkhd', 44, '000000000001000000000000ffff000000000000');

/** Gives an MP4 the Dolby Vision record of profile 5, or of 8.1, over HDR10. */
export function markAsDolbyVision(file, profile) {
  const record = { 5: '01000a0d00', 8: '0100100d10' }[profile];
  return patchBox(
    file,
    'btrt',
    0,
    Buffer.from('dvcC').toString('hex') + record,
  );
}

export const BRICK = [150, 70, 40];

// That colour as 10-bit Y:Cb:Cr under each transfer, with white at 203 nits.
const BRICK_IN_HDR = {
  smpte2084: '360:461:560',
  'arib-std-b67': '341:443:592',
};

const hdrColour = (transfer, colour) => file =>
  makeMedia(
    file,
    `-f lavfi -i color=s=160x90:r=10:d=1,format=yuv420p10le,geq=${colour}`,
    `-vf setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`,
    hevc(10),
    `-color_primaries bt2020 -color_trc ${transfer} -colorspace bt2020nc`,
  );

/** Makes one second of brick red in HDR, by ffmpeg's name for the transfer. */
export const hdrBrick = transfer => hdrColour(transfer, BRICK_IN_HDR[transfer]);

/** The purest green of an ordinary screen, in HLG. */
export const hdrGreen = hdrColour('arib-std-b67', '538:369:437');
