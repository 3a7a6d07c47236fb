import { SAMPLE_LIBRARY_DIR } from '../../dev/sampleHousehold';
import {
  makeSampleLibrary,
  sampleSourcesIn,
} from '../../dev/samples/makeSampleLibrary';
import { madeOnce } from '../../server/test/support/madeOnce';

/**
 * The source folders of the sample library, which stays where `npm run dev`
 * keeps it. One test file makes what it lacks, while any other waits.
 */
export async function sharedSampleLibrary() {
  await madeOnce('sample library', () => makeSampleLibrary(SAMPLE_LIBRARY_DIR));
  return sampleSourcesIn(SAMPLE_LIBRARY_DIR);
}
