import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { paint } from '../art/pictures';
import { clockOverlay } from './clock';
import { ffmpeg, options } from './ffmpeg';
import { tuneInput } from './tune';

// A video is a list of parts, `{ subject, durationSec }`. Each part's picture
// and sound are encoded once, as short loops, and then repeated by copying, so
// a part lasts a whole number of both.
const PICTURE_LOOP_SEC = 8;
const SOUND_LOOP_SEC = 16;
const KEYFRAME_EVERY_SEC = 2;
const DRIFT_PX = 16;
const SLOWEST_DRIFT_SEC = 60;
const NO_OVERLAY = { input: [], filters: '' };

async function encodePicture(workDir, name, { subject, format, durationSec }) {
  const { width, height, framesPerSec } = format;
  const size = { width: width + 2 * DRIFT_PX, height: height + DRIFT_PX };
  const picture = await paint(subject, size, { grain: false });
  await picture
    .png({ compressionLevel: 1 })
    .toFile(path.join(workDir, 'scene.png'));

  const turn = `2*PI*t/${Math.min(durationSec, SLOWEST_DRIFT_SEC)}`;
  const left = `${DRIFT_PX}*(1+sin(${turn}))`;
  const top = `${DRIFT_PX / 2}*(1+cos(${turn}))`;
  // ffmpeg 5 garbles the colour of a 10-bit picture cropped at an odd pixel.
  const exact = !format.isTenBit;
  const drift = `crop=${width}:${height}:${left}:${top}:exact=${exact}`;
  const overlay = format.hasClock ? await clockOverlay(workDir) : NO_OVERLAY;
  await ffmpeg(
    workDir,
    options(`-framerate ${framesPerSec} -i scene.png`),
    overlay.input,
    options('-filter_complex_threads 1 -filter_complex'),
    `${format.colourFilter},setsar=1,loop=-1:1,${drift}${overlay.filters}`,
    format.codec,
    format.colourTags,
    ['-g', KEYFRAME_EVERY_SEC * framesPerSec],
    ['-frames:v', durationSec * framesPerSec],
    options(`-threads 1 ${name}`),
  );
}

/** Encodes the parts' pictures; resolves to ffmpeg's input for all of them. */
export async function pictureInput(workDir, parts, format) {
  let playlist = '';
  for (const [i, { subject, durationSec }] of parts.entries()) {
    const name = `picture${i}.${format.extension === 'avi' ? 'avi' : 'mp4'}`;
    const loopSec = format.hasClock ? durationSec : PICTURE_LOOP_SEC;
    await encodePicture(workDir, name, {
      subject,
      format,
      durationSec: loopSec,
    });
    playlist += `file ${name}\n`.repeat(durationSec / loopSec);
  }
  await writeFile(path.join(workDir, 'pictures.txt'), playlist);
  return options('-f concat -auto_convert 0 -i pictures.txt');
}

/** The same for their sound. Each language has a tune of its own. */
export async function soundInput(workDir, parts, { sound }, language) {
  const loopName = `loop.${sound.extension}`;
  const trackName = `${language}.${sound.extension}`;
  for (const { subject, durationSec } of parts) {
    const tune = {
      seed: `${subject.title} ${language}`,
      durationSec: SOUND_LOOP_SEC,
    };
    await ffmpeg(
      workDir,
      await tuneInput(workDir, tune),
      options('-af volume=0.5 -ar 48000'),
      sound.codec,
      loopName,
    );
    const loop = await readFile(path.join(workDir, loopName));
    const repeats = Array(durationSec / SOUND_LOOP_SEC).fill(loop);
    await appendFile(path.join(workDir, trackName), Buffer.concat(repeats));
  }
  return ['-i', trackName];
}
