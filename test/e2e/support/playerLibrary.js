import path from 'node:path';
import { chaptersText } from '../../../dev/samples/timedText';
import {
  makeClip,
  makeMedia,
  writeFile,
} from '../../../server/test/support/media';
import { scratchFolder } from '../../../server/test/support/scratch';

const H264 = '-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p';

export const INTRO = { startSec: 20, endSec: 50 };

export const FORMATS = [
  {
    title: 'Plain',
    description: 'An H.264 MP4',
    extension: 'mp4',
    codecs: `${H264} -c:a aac`,
  },
  {
    title: 'Modern',
    description: 'An HEVC MKV with AC-3',
    extension: 'mkv',
    codecs:
      '-c:v libx265 -preset ultrafast -x265-params log-level=none -c:a ac3',
  },
  {
    title: 'Vintage',
    description: 'An old AVI',
    extension: 'avi',
    codecs: '-c:v mpeg4 -vtag XVID -c:a libmp3lame',
  },
];

const picture = ({
  size = '160x90',
  framesPerSec = 5,
  durationSec = 120,
} = {}) => `-f lavfi -i testsrc2=s=${size}:r=${framesPerSec}:d=${durationSec}`;
const SOUND = '-f lavfi -i sine=d=120:r=32000';

const subRip = text => `1\n00:00:00,000 --> 00:02:00,000\n${text}\n`;

const scratchFile = (name, text) =>
  writeFile(path.join(scratchFolder(), name), text);

/**
 * An MKV that says "Bonsoir." in French subtitles inside it, and "Good evening."
 * in English ones beside it. `chapters` maps titles to start seconds.
 */
export async function makeSubtitledVideo(
  stem,
  { durationSec = 120, chapters = {}, codec = H264 } = {},
) {
  await writeFile(`${stem}.en.srt`, subRip('Good evening.'));
  await makeMedia(
    `${stem}.mkv`,
    picture({ durationSec }),
    ['-i', await scratchFile('fr.srt', subRip('Bonsoir.'))],
    [
      '-i',
      await scratchFile('chapters.txt', chaptersText(chapters, durationSec)),
    ],
    codec,
    '-c:s srt -metadata:s:s language=fra',
  );
}

/** A movie for each test, so that none finds another's progress. */
export function makeMovies(folder) {
  const at = name => path.join(folder, name);
  return Promise.all([
    ...FORMATS.map(({ title, extension, codecs }) =>
      makeMedia(at(`${title}.${extension}`), picture(), SOUND, codecs),
    ),
    makeMedia(
      at('Long Evening.mp4'),
      picture({ framesPerSec: 2, durationSec: 1800 }),
      H264,
    ),
    makeMedia(
      at('Wide Picture.mp4'),
      picture({ size: '1280x720', framesPerSec: 2, durationSec: 80 }),
      H264,
    ),
    makeMedia(at('Big Screen.mp4'), picture(), H264),
    makeMedia(at('Short Visit.mp4'), picture(), H264),
    makeClip(at('Spoilt Reel.mp4')),
    makeSubtitledVideo(at('Two Tongues')),
  ]);
}

/** One episode, whose chapters name its intro. */
export const makeSeries = folder =>
  makeSubtitledVideo(path.join(folder, 'Night Ferry', 'Night Ferry S01E01'), {
    durationSec: 300,
    chapters: { 'Cold open': 0, Intro: INTRO.startSec, Story: INTRO.endSec },
  });
