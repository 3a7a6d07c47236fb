import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chaptersText, subtitlesText } from '../timedText';
import { ffmpeg, options } from './ffmpeg';
import { pictureInput, soundInput } from './loops';

async function textInput(workDir, name, text) {
  await writeFile(path.join(workDir, name), text);
  return ['-i', name];
}

/**
 * Writes a video of `parts` (see loops.js) in one of the FORMATS. `chapters`
 * maps titles to start seconds, and `embeddedSubtitles` is a language.
 */
export async function encodeVideo(
  file,
  {
    parts,
    format,
    audioLanguages = ['eng'],
    embeddedSubtitles,
    chapters = {},
    createdAt,
  },
) {
  const workDir = path.dirname(file);
  const durationSec = parts.reduce((sum, part) => sum + part.durationSec, 0);

  const streams = [
    { language: 'und', input: await pictureInput(workDir, parts, format) },
  ];
  for (const language of audioLanguages) {
    streams.push({
      language,
      input: await soundInput(workDir, parts, format, language),
    });
  }
  if (embeddedSubtitles) {
    const text = subtitlesText(embeddedSubtitles, durationSec);
    streams.push({
      language: embeddedSubtitles,
      input: await textInput(workDir, 'lines.srt', text),
    });
  }

  await ffmpeg(
    workDir,
    streams.map(stream => stream.input),
    await textInput(
      workDir,
      'chapters.txt',
      chaptersText(chapters, durationSec),
    ),
    streams.map(({ language }, i) =>
      options(`-map ${i} -metadata:s:${i} language=${language}`),
    ),
    options(`-c copy -disposition:a:0 default -t ${durationSec}`),
    createdAt ? ['-metadata', `creation_time=${createdAt.toISOString()}`] : [],
    format.extension === 'mp4' ? options('-movflags +faststart') : [],
    file,
  );
}
