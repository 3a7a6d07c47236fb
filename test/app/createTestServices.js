import { createFakeServer } from '../../dev/fakeServer';
import { createServices } from '../../src/createServices';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePlatform } from './fakePlatform';

export const HOME_URL = 'http://den.test:7340/';
export const RELAY_URL = 'https://relay.test/h/den/';

const running = new Set();

afterEach(() => {
  running.forEach(services => services.stop());
  running.clear();
});

async function signIn({ pairing, profiles, session }, server, profileName) {
  await pairing.pair(await pairing.lookUp([HOME_URL]));
  await profiles.refresh();
  if (profileName) {
    const isChosen = ({ name }) => name === profileName;
    const { pin } = server.state.profiles.find(isChosen);
    await profiles.open(
      session.get().profiles.find(isChosen),
      pin ?? undefined,
    );
  }
}

/**
 * The app's real services on a fake phone, paired with a fake server at
 * `HOME_URL`, with the owner's profile open. `profile` is another name, or null
 * for the picker; `isPaired: false` is a fresh install. `restart()` gives new
 * services on the same phone, as after the app was killed.
 */
export async function createTestServices({
  server = createFakeServer(),
  platform = createFakePlatform(),
  profile = 'Robin',
  isPaired = true,
} = {}) {
  const { hosts, http } = createFakeNetwork({ [HOME_URL]: server });
  let services;

  function restart() {
    services?.stop();
    running.delete(services);
    services = createServices(platform, { http });
    running.add(services);
    return services;
  }

  restart();
  if (isPaired) {
    await signIn(services, server, profile);
  }
  return { services, server, platform, hosts, restart };
}
