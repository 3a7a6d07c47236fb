import { createPrivateKey, createPublicKey } from 'node:crypto';
import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServer } from '../../dev/fakeServer';
import { currentItemOf } from '../../src/playback/audio/queue';
import { recallTracks } from '../../src/playback/video/trackMemory';
import { AMPLE_MS, createDownloadingPhone } from '../../test/app/downloading';
import { createFakePlatform } from '../../test/app/fakePlatform';
import { settle } from '../../test/app/watch';
import { releasedText } from '../../test/released/readReleased';

const stored = JSON.parse(releasedText('phone.json'));

function releasedPlatform() {
  const platform = createFakePlatform();
  for (const part of ['keyValue', 'secrets']) {
    for (const [name, value] of Object.entries(stored[part])) {
      platform[part].set(name, value);
    }
  }
  for (const [path, bytes] of Object.entries(stored.files)) {
    platform.files.contents.set(path, Buffer.from(bytes, 'base64'));
  }
  return platform;
}

function serverThatPairedIt() {
  const { id, key, profileIds, items } = structuredClone(stored.pairedWith);
  const privateKey = createPrivateKey({ key, format: 'jwk' });
  const server = createFakeServer({
    items,
    keys: { privateKey, publicKey: createPublicKey(privateKey) },
    devices: [
      {
        token: stored.secrets.deviceToken,
        profileId: profileIds[0],
        openedProfileIds: profileIds,
      },
    ],
  });
  server.state.server.id = id;
  server.state.profiles.forEach((profile, at) => (profile.id = profileIds[at]));
  return server;
}

describe('a phone that the first release filled', () => {
  let phone;
  let services;

  beforeEach(async () => {
    jest.useFakeTimers({
      now: new Date(stored.recordedAt),
      doNotFake: ['nextTick', 'setImmediate'],
    });
    const server = serverThatPairedIt();
    server.fail('unreachable');
    phone = await createDownloadingPhone({
      server,
      platform: releasedPlatform(),
      isPaired: false,
    });
    ({ services } = phone);
    await settle(1000);
  });
  afterEach(() => jest.useRealTimers());

  async function switchTo(name, pin) {
    const { profiles } = services.session.get();
    services.profiles.close();
    await Promise.all([
      services.profiles.open(
        profiles.find(one => one.name === name),
        pin,
      ),
      settle(AMPLE_MS),
    ]);
  }

  function comeHome() {
    phone.server.recover();
    return settle(AMPLE_MS);
  }

  const titlesAndStates = () =>
    services.downloads.all().map(({ item, state }) => [item.title, state]);

  test('opens on its cached Home', async () => {
    render(<App services={services} />);
    await act(() => settle(1000));
    expect(screen.getByText('Recently added')).toBeTruthy();
  });

  test('keeps its settings', () => {
    expect(services.settings.get()).toMatchObject({
      theme: 'peony',
      defaultQuality: '720p',
      cellularDownloads: true,
    });
  });

  test("keeps a profile's searches and choice of subtitles", () => {
    const { profileValues } = services;
    expect(profileValues.get().recentSearches).toEqual(['harbour']);
    expect(recallTracks(profileValues, phone.itemNamed('Arrival'))).toEqual({
      subtitle: { id: 's1', lang: 'en' },
    });
  });

  test('opens a profile offline with its PIN', async () => {
    await switchTo('Robin', '1234');
    expect(services.session.get().profile.name).toBe('Robin');
  });

  test('still does so after it has reached the upgraded server', async () => {
    await comeHome();
    phone.server.fail('unreachable');
    await switchTo('Robin', '1234');
    expect(services.session.get().profile.name).toBe('Robin');
  });

  test("lists each profile's downloads", async () => {
    expect(titlesAndStates()).toEqual([
      ['Harbour Lights', 'done'],
      ['Noon', 'done'],
      ['Morning', 'done'],
      ['Winter Post', 'paused'],
    ]);
    await switchTo('Sam');
    expect(titlesAndStates()).toEqual([['Arrival', 'done']]);
  });

  test('plays a download from where it was left', async () => {
    const viewing = await phone.watch('Harbour Lights');
    expect(phone.isServersFile('Harbour Lights')).toBe(true);
    expect(viewing.player.playhead.get().positionSec).toBe(1200);
  });

  test('keeps a downloaded playlist in its order', () => {
    const [playlistId] = phone.downloadOf('Noon').keptFor;
    expect(services.downloads.playlistOf(playlistId)).toMatchObject({
      name: 'Walk',
      itemIds: ['Noon', 'Morning'].map(title => phone.itemNamed(title).id),
    });
  });

  test('finishes a paused download from the bytes that it has', async () => {
    await comeHome();
    services.downloads.resume([phone.downloadOf('Winter Post')]);
    await settle(AMPLE_MS);
    expect(phone.wire.ranges).toEqual(['bytes=8000-']);
    expect(phone.isServersFile('Winter Post')).toBe(true);
  });

  test('carries on with its music', async () => {
    await Promise.all([services.music.resume(), settle(1000)]);
    expect(currentItemOf(services.music.state.get()).title).toBe('Noon');
    expect(phone.platform.audio.describe().positionSec).toBe(73);
  });

  test("hands in every profile's queued progress", async () => {
    await comeHome();
    const [robin, sam] = stored.pairedWith.profileIds;
    expect(phone.server.state.progress).toMatchObject([
      {
        profileId: robin,
        itemId: phone.itemNamed('Harbour Lights').id,
        positionSec: 1200,
      },
      {
        profileId: sam,
        itemId: phone.itemNamed('Arrival').id,
        positionSec: 300,
      },
    ]);
  });

  test('hands in a favorite that was made offline', async () => {
    await comeHome();
    const [{ line }] = phone.server.requestsTo('PUT /favorites/:id');
    expect(line).toContain(phone.itemNamed('The Long Orchard').id);
  });
});
