import { act, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import * as press from '../../src/components/ui/Press';
import { tap } from '../../test/app/gestures';
import { makeTracks } from '../../test/app/listen';
import { renderApp } from '../../test/app/renderApp';

const drawButton = jest.spyOn(press, 'Press');

async function buttonsRedrawnBy(tickTo) {
  await act(async () => tickTo(1));
  expect(drawButton).toHaveBeenCalled();
  drawButton.mockClear();
  act(() => tickTo(2));
  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({
    now: 2,
  });
  return drawButton.mock.calls.map(([{ label }]) => label);
}

test("a video's tick moves the seek bar and redraws no button", async () => {
  const { video } = (await renderApp()).platform;
  await tap('Play', 'none');
  await screen.findByTestId('video');
  await act(async () => video.props.onFirstFrame());
  const tickTo = positionSec => {
    video.props.onProgress({ positionSec, bufferedSec: 30 });
  };
  expect(await buttonsRedrawnBy(tickTo)).toEqual([]);
});

test("a song's tick moves the seek bar and redraws no button", async () => {
  const items = makeTracks(['Morning', 'Noon']);
  const { services, platform } = await renderApp({
    server: createFakeServer({ items }),
  });
  await act(() => services.music.play(items));
  await tap(/^Now playing/);
  expect(await buttonsRedrawnBy(platform.audio.playTo)).toEqual([]);
});
