import path from 'node:path';
import { inFolder } from './plans/files';
import { planClips } from './plans/planClips';
import { planHomeVideos } from './plans/planHomeVideos';
import { planMovies } from './plans/planMovies';
import { planMusic } from './plans/planMusic';
import { planPhotos } from './plans/planPhotos';
import { planSeries } from './plans/planSeries';
import { writeMissingFiles } from './writeMissingFiles';

const SOURCES = [
  { type: 'movies', folder: 'Movies', plan: planMovies },
  { type: 'tv', folder: 'TV', plan: planSeries },
  { type: 'music', folder: 'Music', plan: planMusic },
  { type: 'photos', folder: 'Photos', plan: planPhotos },
  { type: 'homevideos', folder: 'Home videos', plan: planHomeVideos },
  { type: 'studio', folder: 'Camera cards', plan: planClips },
];

/** The library's source folders, as `[{ type, path }]`. */
export const sampleSourcesIn = dir =>
  SOURCES.map(({ type, folder }) => ({
    type,
    path: path.resolve(dir, folder),
  }));

/** Makes whatever `dir` lacks of the sample library, and resolves to its source folders. */
export async function makeSampleLibrary(dir) {
  const files = SOURCES.flatMap(({ folder, plan }) => inFolder(folder, plan()));
  await writeMissingFiles(dir, files);
  return sampleSourcesIn(dir);
}
