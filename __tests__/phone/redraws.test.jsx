import { act, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import * as artwork from '../../src/components/media/Artwork';
import * as press from '../../src/components/ui/Press';
import * as txt from '../../src/components/ui/Txt';
import { tap } from '../../test/app/gestures';
import { makeTracks } from '../../test/app/listen';
import { renderApp } from '../../test/app/renderApp';

const drawButton = jest.spyOn(press, 'Press');
const drawPicture = jest.spyOn(artwork, 'Artwork');
const drawText = jest.spyOn(txt, 'Txt');

const ONLY_THE_CLOCKS = {
  buttons: [],
  pictures: [],
  texts: ['0:02', expect.stringMatching(/^−[\d:]+$/)],
};

/** What the whole app draws again as the playhead goes from 1 s to 2 s. */
async function redrawnBy(tickTo) {
  await act(async () => tickTo(1));
  for (const draw of [drawButton, drawPicture, drawText]) {
    expect(draw).toHaveBeenCalled();
    draw.mockClear();
  }
  act(() => tickTo(2));
  return {
    buttons: drawButton.mock.calls.map(([{ label }]) => label),
    pictures: drawPicture.mock.calls.map(([{ item }]) => item.title),
    texts: drawText.mock.calls.map(([{ children }]) => children),
  };
}

test("a video's tick redraws only the seek bar", async () => {
  const { video } = (await renderApp()).platform;
  await tap('Play', 'none');
  await screen.findByTestId('video');
  await act(async () => video.props.onFirstFrame());
  const tickTo = positionSec => {
    video.props.onProgress({ positionSec, bufferedSec: 30 });
  };
  expect(await redrawnBy(tickTo)).toEqual(ONLY_THE_CLOCKS);
});

test("a song's tick redraws only the seek bar", async () => {
  const items = makeTracks(['Morning', 'Noon']);
  const { services, platform } = await renderApp({
    server: createFakeServer({ items }),
  });
  await act(() => services.music.play(items));
  await tap(/^Now playing/);
  expect(await redrawnBy(platform.audio.playTo)).toEqual(ONLY_THE_CLOCKS);
});
