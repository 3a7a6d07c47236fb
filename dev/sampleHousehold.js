import path from 'node:path';
import { IdentityService } from '../server/src/identity/identity.service';
import { ProfilesService } from '../server/src/profiles/profiles.service';
import { Scanner } from '../server/src/scanner/scanner';
import { SourcesService } from '../server/src/sources/sources.service';
import { waitFor } from '../server/test/support/waitFor';
import { addChannels } from './household/channels';
import { addLists } from './household/lists';
import { addSubscriptions } from './household/subscriptions';
import { addViewing } from './household/viewing';

/** Where `npm run dev` keeps what it makes. */
export const DEV_DIR = path.join(__dirname, '..', '.dev');
export const SAMPLE_LIBRARY_DIR = path.join(DEV_DIR, 'library');
export const FEEDS_DIR = path.join(DEV_DIR, 'feeds');

export const TEST_LOGINS = [
  { name: 'Robin', avatar: 'lamp', pin: '1234' },
  { name: 'Sam', avatar: 'guitar' },
  { name: 'Pip', avatar: 'rocket', ageLimit: 7 },
];

const AS_OWNER = { profile: { isOwner: true } };

async function scanSampleFolders(app, sampleSources) {
  for (const source of sampleSources) {
    await app.get(SourcesService).add(source);
  }
  await waitFor(async () => {
    const { state } = await app.get(Scanner).status();
    return state !== 'indexing';
  });
}

async function furnish(app, feedsUrl) {
  const profiles = await app.get(ProfilesService).list();
  const owner = {
    hiddenSourceIds: [],
    profile: profiles.find(profile => profile.isOwner),
  };
  await addChannels(app);
  await addLists(app, owner);
  await addSubscriptions(app, feedsUrl);
  await addViewing(app, owner);
}

/** Gives a server with no profiles yet the test logins and their things. */
export async function moveSampleHouseholdIn(app, sampleSources, feedsUrl) {
  const profiles = app.get(ProfilesService);
  if ((await profiles.list()).length > 0) {
    return;
  }
  await app.get(IdentityService).change({ name: 'Den PC', edition: 'studio' });
  for (const login of TEST_LOGINS) {
    await profiles.create(AS_OWNER, login);
  }
  await scanSampleFolders(app, sampleSources);
  await furnish(app, feedsUrl);
}
