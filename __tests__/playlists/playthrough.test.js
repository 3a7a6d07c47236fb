import { AppState } from 'react-native';
import { makeItem } from '../../dev/fake/seed';
import { currentItemOf } from '../../src/playback/audio/queue';
import { createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  AppState.currentState = 'active';
  jest.useRealTimers();
});

async function play(titles, { index = 0, prepare } = {}) {
  const phone = await createDownloadingPhone();
  phone.server.state.items.push(
    makeItem({ kind: 'iptv', title: 'News', isLive: true }),
  );
  await prepare?.(phone);
  const { downloads, music, playlists } = phone.services;
  const playerScreen = { open: jest.fn(), close: jest.fn() };
  const playAlone = jest.fn();
  const items = await downloads.lookUpItems(
    titles.map(title => phone.itemNamed(title).id),
  );
  const list = { name: 'Evening', items, playAlone, playerScreen };
  playlists.playthrough.play(list, index);
  await settle();

  return {
    playerScreen,
    playAlone,
    music,
    queued: () => music.state.get().entries.map(({ item }) => item.title),
    opened: () => playerScreen.open.mock.calls.map(([item]) => item.title),
    watch: title => phone.watch(title, { isInPlaylist: true }),
    async finishSong() {
      phone.platform.audio.finishTrack();
      await settle();
    },
  };
}

test('a playlist of songs is queued whole, from the one that was tapped', async () => {
  const { queued, music } = await play(['Dusk', 'Morning', 'Dusk'], {
    index: 1,
  });
  expect(queued()).toEqual(['Dusk', 'Morning', 'Dusk']);
  expect(currentItemOf(music.state.get()).title).toBe('Morning');
});

test('a video opens when the song before it ends', async () => {
  const { finishSong, opened } = await play(['Dusk', 'Winter Post']);
  expect(opened()).toEqual([]);
  await finishSong();
  expect(opened()).toEqual(['Winter Post']);
});

test('with the screen off, the music carries on past a video', async () => {
  const { finishSong, opened, queued } = await play([
    'Dusk',
    'Winter Post',
    'Noon',
  ]);
  AppState.currentState = 'background';
  await finishSong();
  expect([opened(), queued()]).toEqual([[], ['Noon']]);
});

test("an episode is followed by the playlist's next entry, not its series'", async () => {
  const { watch } = await play(['Arrival', 'Winter Post']);
  const { player, showPicture, now } = await watch('Arrival');
  player.events.onEnd();
  await showPicture();
  expect(now().item.title).toBe('Winter Post');
});

test('nothing follows the last entry', async () => {
  const { watch } = await play(['Arrival']);
  expect((await watch('Arrival')).now().item.next).toBeNull();
});

test('the player closes for the song that follows a video', async () => {
  const { watch, queued, playerScreen } = await play(['Winter Post', 'Noon']);
  (await watch('Winter Post')).player.events.onEnd();
  await settle();
  expect(playerScreen.close).toHaveBeenCalledTimes(1);
  expect(queued()).toEqual(['Noon']);
});

test('Repeat left on from an album does not keep a video from coming', async () => {
  const { finishSong, opened } = await play(['Dusk', 'Winter Post'], {
    prepare: ({ services }) => services.music.setRepeat('all'),
  });
  await finishSong();
  expect(opened()).toEqual(['Winter Post']);
});

test('a live entry, which would never end, is passed over', async () => {
  const { queued } = await play(['Dusk', 'News', 'Noon']);
  expect(queued()).toEqual(['Dusk', 'Noon']);
});

test('a live entry that is tapped plays by itself', async () => {
  const { playAlone } = await play(['Dusk', 'News'], { index: 1 });
  expect(playAlone.mock.calls).toMatchObject([[{ title: 'News' }]]);
});

test('offline, a mix plays through the entries that are downloaded', async () => {
  const { finishSong, watch, opened, queued } = await play(
    ['Dusk', 'Morning', 'Arrival', 'Winter Post', 'Noon'],
    {
      async prepare(phone) {
        await phone.download(['Noon', 'Winter Post', 'Dusk']);
        phone.platform.network.change('none');
      },
    },
  );
  await finishSong();
  (await watch('Winter Post')).player.events.onEnd();
  await settle();
  expect([opened(), queued()]).toEqual([['Winter Post'], ['Noon']]);
});
