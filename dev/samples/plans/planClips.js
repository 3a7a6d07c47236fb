import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import once from 'lodash/once';
import range from 'lodash/range';
import sharp from 'sharp';
import { paint } from '../art/pictures';
import { SHOOTING_DAYS } from '../catalogue/clips';
import { encodeDng } from '../media/encodeDng';
import { ffmpeg, options, tagOptions } from '../media/ffmpeg';
import { inFolder } from './files';

// Each clip pans across a scene that is a little wider than its frame.
const FRAME = { width: 512, height: 288 };
const SCENE = { width: 704, height: 288 };
const FRAME_RATE = 24;
const RAW_FRAMES = 48;
const MOVIE_SEC = 8;
const WIND = '-f lavfi -i anoisesrc=c=brown:a=0.1';

const paintScene = async shot =>
  (await paint({ ...shot, title: shot.name }, SCENE, { grain: false }))
    .png()
    .toBuffer();

function sequenceFiles(shot) {
  const scene = once(() => paintScene(shot));
  const frames = range(RAW_FRAMES).map(frameNo => ({
    name: `${shot.name}_${String(frameNo).padStart(6, '0')}.dng`,
    async write(file) {
      const pixels = await sharp(await scene())
        .extract({ ...FRAME, left: frameNo, top: 0 })
        .removeAlpha()
        .raw()
        .toBuffer();
      await writeFile(file, encodeDng({ ...FRAME, pixels }, shot));
    },
  }));
  const wind = `${WIND} -t ${RAW_FRAMES / FRAME_RATE}`;
  const sound = {
    name: `${shot.name}.wav`,
    write: file => ffmpeg(path.dirname(file), options(wind), file),
  };
  return inFolder(shot.name, [...frames, sound]);
}

async function encodeMovie(file, shot) {
  const { camera, takenAt, timecode, reel } = shot;
  const workDir = path.dirname(file);
  const tags = {
    manufacturer: camera.make,
    camera_type: camera.model,
    lens_type: camera.lens,
    iso: camera.iso,
    aperture: camera.aperture,
    shutter_angle: 180,
    white_balance_kelvin: 5600,
    reel_name: reel,
    creation_time: takenAt.toISOString(),
  };
  await writeFile(path.join(workDir, 'scene.png'), await paintScene(shot));
  await ffmpeg(
    workDir,
    options(`-framerate ${FRAME_RATE} -i scene.png ${WIND}
      -vf loop=-1:1,crop=${FRAME.width}:${FRAME.height}:n:0 -t ${MOVIE_SEC}
      -c:v prores -profile:v 0 -pix_fmt yuv422p10le
      -c:a pcm_s16le -timecode ${timecode}
      -movflags use_metadata_tags -f mov`),
    tagOptions(tags),
    file,
  );
}

// No open tool writes Blackmagic RAW. Its container is QuickTime, and that is all
// that the server reads, so a movie under its name stands in for it.
const movieFiles = shot =>
  [shot.name, shot.hasProxy && `Proxy/${path.parse(shot.name).name}.mov`]
    .filter(Boolean)
    .map(name => ({ name, write: file => encodeMovie(file, shot) }));

function planClip({ folder, daysAgo }, clip) {
  const day = dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD');
  const shot = {
    ...clip,
    takenAt: dayjs(`${day}T${clip.time}`),
    timecode: `${clip.time}:00:00`,
    reel: clip.name.split('_')[0],
    frameRate: FRAME_RATE,
  };
  const files = path.extname(clip.name)
    ? movieFiles(shot)
    : sequenceFiles(shot);
  return inFolder(folder, files, shot.takenAt);
}

export const planClips = () =>
  SHOOTING_DAYS.flatMap(day => day.clips.flatMap(clip => planClip(day, clip)));
