import { screen } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { tap } from '../../test/app/gestures';
import { renderDetail } from '../../test/app/renderDetail';

const podcast = makeItem({ kind: 'podcast', title: 'Slack Water' });
const episode = makeItem({
  kind: 'podcastEpisode',
  title: 'Eleven minutes across',
  description: 'The shortest ferry route.\n\nPresented by Ines.',
  seriesId: podcast.id,
  seriesTitle: podcast.title,
  durationSec: 1800,
});

const openShow = (show, child) => renderDetail([show, child]);

test('an episode plays from its row, which then offers Pause', async () => {
  await openShow(podcast, episode);
  await tap('Play Eleven minutes across');
  expect(
    await screen.findByRole('button', { name: 'Pause Eleven minutes across' }),
  ).toBeOnTheScreen();
});

test('a video episode opens in the Player', async () => {
  const { onPlay } = await openShow(podcast, { ...episode, hasVideo: true });
  await tap('Play Eleven minutes across');
  expect(onPlay).toHaveBeenCalledWith(
    expect.objectContaining({ itemId: episode.id }),
  );
});

test('a tap on an episode opens all of its show notes', async () => {
  await openShow(podcast, episode);
  await tap(/^Eleven minutes across/);
  expect(await screen.findByText(/Presented by Ines/)).toBeOnTheScreen();
});

test('a listener with nothing unplayed is told so', async () => {
  await renderDetail([podcast, episode], {
    prepare: ({ state }) =>
      state.progress.push({
        profileId: state.profiles[0].id,
        itemId: episode.id,
        positionSec: episode.durationSec,
        finished: true,
      }),
  });
  await tap('Unplayed');
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test('a YouTube channel that is on air leads with its broadcast', async () => {
  const channel = makeItem({ kind: 'youtubeChannel', title: 'Harbour Watch' });
  await openShow(
    channel,
    makeItem({
      kind: 'youtube',
      title: 'The pier',
      seriesId: channel.id,
      isLive: true,
    }),
  );
  expect(await screen.findByText('Live now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch live' })).toBeOnTheScreen();
});
