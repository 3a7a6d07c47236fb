import path from 'node:path';
import { ffmpeg, options, tagOptions } from './ffmpeg';
import { tuneInput } from './tune';

const CODECS = {
  '.flac': options('-c:a flac -sample_fmt s16 -ar 44100'),
  '.m4a': options('-c:a aac -aac_coder fast -b:a 96k -ar 44100'),
  '.mp3': options('-c:a libmp3lame -b:a 96k -compression_level 7 -ar 44100'),
  '.opus': options('-c:a libopus -b:a 64k -compression_level 3 -ar 48000'),
};
const EMBED_COVER = [
  options('-i cover.jpg -map 0 -map 1 -c:v copy -disposition:v attached_pic'),
  ['-metadata:s:v', 'comment=Cover (front)'],
];

/** Writes a tagged tune. `cover`, a sharp image, is embedded when given. */
export async function encodeTrack(file, { tune, tags, cover }) {
  const workDir = path.dirname(file);
  await cover?.toFile(path.join(workDir, 'cover.jpg'));
  await ffmpeg(
    workDir,
    await tuneInput(workDir, tune),
    cover ? EMBED_COVER : [],
    CODECS[path.extname(file)],
    options('-af volume=1.4 -ac 2'),
    tagOptions(tags),
    file,
  );
}
