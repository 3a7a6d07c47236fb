import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MAX_UNATTENDED } from '../../../src/playback/video/upNext';
import { tap } from '../../../test/app/gestures';
import { renderApp } from '../../../test/app/renderApp';
import { settle } from '../../../test/app/watch';

let phone;

const itemNamed = title =>
  phone.server.state.items.find(item => item.title === title);
const button = name => screen.queryByRole('button', { name });

async function videoSays(event, details) {
  await act(async () => phone.platform.video.props[event](details));
  await act(settle);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await renderApp();
  await tap('Library', 'tab');
  await tap('TV', 'tab');
  await tap('Signal Hill, series');
  await screen.findByText('Arrival');
  // Two episodes that follow each other, for a series with no end.
  const [first, second] = ['Arrival', 'Low Tide'].map(itemNamed);
  phone.server.route(`GET /items/${first.id}`, () => ({
    ...first,
    next: second,
  }));
  phone.server.route(`GET /items/${second.id}`, () => ({
    ...second,
    next: first,
  }));
  await tap(/^Arrival/);
  await act(settle);
  await videoSays('onFirstFrame');
});

test('the Pause button rises clear of an Up next card that reaches it', async () => {
  await videoSays('onProgress', { positionSec: 0 });
  await videoSays('onProgress', { positionSec: 1493 });
  const layout = { height: Dimensions.get('window').height / 2 };
  fireEvent(button('Play next, Low Tide'), 'layout', {
    nativeEvent: { layout },
  });
  expect(screen.getByTestId('center')).toHaveStyle({ bottom: 40 });
});

describe('after several episodes with no touch', () => {
  beforeEach(async () => {
    for (let count = 0; count < MAX_UNATTENDED; count++) {
      await videoSays('onEnd');
      await videoSays('onFirstFrame');
    }
    await videoSays('onEnd');
  });

  test('a question takes the place of the controls', () => {
    expect(
      screen.getByRole('heading', { name: 'Still watching?' }),
    ).toBeOnTheScreen();
    expect(button('Play again')).toBeNull();
  });

  test('Keep watching plays the next episode', async () => {
    await tap('Keep watching');
    await act(settle);
    expect(phone.platform.video.props.source.title).toBe('Arrival');
  });
});

describe('a cast video whose player is closed', () => {
  beforeEach(async () => {
    await act(() => phone.platform.cast.connect());
    await act(settle);
    await tap('Close');
  });

  test('has a disc in the dock, which leads back to its controls', async () => {
    await tap('Casting, Arrival');
    expect(
      screen.getByText('Playing on Living room TV · Signal Hill · S1 E1'),
    ).toBeOnTheScreen();
  });

  test('pauses at a long press on its disc', async () => {
    await act(async () => fireEvent(button('Casting, Arrival'), 'longPress'));
    expect(phone.platform.cast.current().playback).toBe('paused');
  });

  test('leaves the dock to music that is playing', async () => {
    await act(async () => phone.services.music.play([itemNamed('Morning')]));
    await act(settle);
    expect(button('Now playing, Morning')).toBeOnTheScreen();
  });

  test('leaves the dock when casting stops', async () => {
    await act(() => phone.platform.cast.disconnect());
    expect(button(/^Casting/)).toBeNull();
  });
});
