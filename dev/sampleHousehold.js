import { existsSync } from 'node:fs';
import path from 'node:path';
import differenceBy from 'lodash/differenceBy';
import { Config } from '../server/src/core/config';
import { projectPath } from '../server/src/core/projectPath';
import { IdentityService } from '../server/src/identity/identity.service';
import { ProfilesService } from '../server/src/profiles/profiles.service';
import { SourcesService } from '../server/src/sources/sources.service';
import { waitFor } from '../server/test/support/waitFor';
import { addChannels } from './household/channels';
import { addLists } from './household/lists';
import { stepsNotedIn } from './household/steps';
import { addSubscriptions } from './household/subscriptions';
import { addViewing } from './household/viewing';

/** Where `npm run dev` keeps what it makes. */
export const DEV_DIR = projectPath('.dev');
export const SAMPLE_LIBRARY_DIR = path.join(DEV_DIR, 'library');
export const FEEDS_DIR = path.join(DEV_DIR, 'feeds');

export const TEST_LOGINS = [
  { name: 'Robin', avatar: 'lamp', pin: '1234' },
  { name: 'Sam', avatar: 'guitar' },
  { name: 'Pip', avatar: 'rocket', ageLimit: 7 },
];

const SCAN_TIMEOUT_MS = 20 * 60_000;
const AS_OWNER = { profile: { isOwner: true } };

async function addTestLogins(app) {
  const profiles = app.get(ProfilesService);
  for (const login of differenceBy(
    TEST_LOGINS,
    await profiles.list(),
    'name',
  )) {
    await profiles.create(AS_OWNER, login);
  }
}

async function scanSampleFolders(app, sampleSources) {
  const sources = app.get(SourcesService);
  for (const source of differenceBy(
    sampleSources,
    await sources.list(),
    'type',
  )) {
    await sources.add(source);
  }
  const areScanned = async () =>
    (await sources.list()).every(({ scannedAt }) => scannedAt);
  await waitFor(areScanned, { timeoutMs: SCAN_TIMEOUT_MS, everyMs: 250 });
}

async function ownerOf(app) {
  const profiles = await app.get(ProfilesService).list();
  return {
    hiddenSourceIds: [],
    profile: profiles.find(profile => profile.isOwner),
  };
}

/** Gives a server the test logins and their things, or what an earlier start left undone. */
export async function moveSampleHouseholdIn(app, sampleSources, feedsUrl) {
  const identity = app.get(IdentityService);
  const { id } = await identity.describeToAnyone();
  const notes = app.get(Config).dataPath('sample-household', id);
  // DATABASE_URL may name a database that has a household of its own.
  if (!existsSync(notes) && (await ownerOf(app)).profile) {
    return;
  }
  const once = stepsNotedIn(notes);
  await once('server', () =>
    identity.change({ name: 'Den PC', edition: 'studio' }),
  );
  await once('logins', () => addTestLogins(app));
  await once('folders', () => scanSampleFolders(app, sampleSources));
  const owner = await ownerOf(app);
  await once('channels', () => addChannels(app));
  await once('lists', () => addLists(app, owner));
  await addSubscriptions(app, feedsUrl, once);
  await once('viewing', () => addViewing(app, owner));
}
