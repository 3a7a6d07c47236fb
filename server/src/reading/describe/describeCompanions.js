import { withFile } from '../headers/openFile';
import { extensionOf } from '../paths';

const MAX_INDEX_BYTES = 8 * 1024 * 1024;

/** In ffmpeg's order, which leaves out a language that has no cues. */
async function vobSubLanguages({ read }) {
  const text = (await read(0, MAX_INDEX_BYTES)).toString('latin1');
  return text
    .split(/^id: */m)
    .slice(1)
    .filter(block => block.includes('timestamp:'))
    .map(block => block.slice(0, 2));
}

/** Subtitle and lyric files as they are, a VobSub index with its `languages`. */
export const describeCompanions = (files, open) =>
  Promise.all(
    files.map(file =>
      extensionOf(file.path) === 'idx'
        ? withFile(open, file, vobSubLanguages).then(
            languages => ({ ...file, languages }),
            () => file,
          )
        : file,
    ),
  );
