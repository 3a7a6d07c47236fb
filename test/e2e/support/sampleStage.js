import { startFeeds } from '../../../dev/feeds/startFeeds';
import { FEEDS_DIR, moveSampleHouseholdIn } from '../../../dev/sampleHousehold';
import { startNewServer } from '../../../server/test/support/testServer';
import { sharedSampleLibrary } from '../../dev/sharedSampleLibrary';
import { startStage } from './stage';

/** `{ stage, stop }` with the sample household, its library and its feeds. */
export async function startSampleStage() {
  const sampleSources = await sharedSampleLibrary();
  const feeds = await startFeeds({ port: 0, dataDir: FEEDS_DIR });
  const stage = await startStage({
    start: settings => startNewServer({ ...settings, ...feeds.settings }),
  });
  const stop = () => stage.stop().finally(() => feeds.close());
  try {
    await moveSampleHouseholdIn(stage.server.app, sampleSources, feeds.url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stage, stop };
}
