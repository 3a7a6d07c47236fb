import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createFakeServer } from '../../dev/fakeServer';
import { SubtitlesPanel } from '../../src/components/settings/SubtitlesPanel';
import { Button } from '../../src/components/ui/Button';
import PlayerScreen from '../../src/screens/PlayerScreen';
import { tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';
import { settle, subtitleTrack } from '../../test/app/watch';

const Stack = createNativeStackNavigator();
let server;
let episode;
let platform;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  episode = server.state.items.find(item => item.title === 'Arrival');
  episode.subtitleTracks = [subtitleTrack('s1', 'fr', 'French')];
});

const pass = elapsedMs => act(() => settle(elapsedMs));
const button = name => screen.queryByRole('button', { name });
const reach = positionSec =>
  act(async () => platform.video.props.onProgress({ positionSec }));
const gesture = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

function Start({ navigation }) {
  const play = () =>
    navigation.navigate('Player', {
      itemId: episode.id,
      stillUrl: 'still.jpg',
    });
  return (
    <>
      <Button label="Watch" onPress={play} />
      <SubtitlesPanel />
    </>
  );
}

async function openApp() {
  ({ platform } = await renderWithServices(
    <Stack.Navigator>
      <Stack.Screen name="Start" component={Start} />
      <Stack.Screen name="Player" component={PlayerScreen} />
    </Stack.Navigator>,
    { server },
  ));
}

async function pressPlay() {
  await tap('Watch');
  await pass();
}

async function showPicture() {
  await act(async () => platform.video.props.onFirstFrame());
  await reach(0);
}

async function watch() {
  await openApp();
  await pressPlay();
  await showPicture();
}

async function chooseFrench() {
  await tap('Subtitles and audio');
  await tap('French, Embedded', 'radio');
  await reach(10);
}

test('the still shows until the first frame', async () => {
  await openApp();
  await pressPlay();
  expect(screen.getByTestId('still')).toBeOnTheScreen();
  await showPicture();
  expect(screen.queryByTestId('still')).toBeNull();
});

test('a slow start says why it waits', async () => {
  await openApp();
  server.fail('slow', { only: 'POST /playback/:id' });
  await pressPlay();
  await pass(4000);
  expect(
    screen.getByText('Waiting for Den PC. Its drive may be waking up.'),
  ).toBeOnTheScreen();
});

test('a missing file gives a message, and Close leaves', async () => {
  await openApp();
  server.fail(404, {
    only: 'POST /playback/:id',
    message: 'The file is missing.',
  });
  await pressPlay();
  expect(screen.getByText('The file is missing.')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.queryByText('The file is missing.')).toBeNull();
});

test('the controls fade after 3 s, and a tap brings them back', async () => {
  await watch();
  await pass(3000);
  expect(button('Pause')).toBeNull();
  await gesture('tap');
  expect(button('Pause')).toBeOnTheScreen();
});

test.each([
  ['while paused', () => tap('Pause')],
  [
    'for a screen reader',
    () => act(async () => platform.screenReader.set(true)),
  ],
])('the controls stay %s', async (_, arrange) => {
  await watch();
  await arrange();
  await pass(10_000);
  expect(button('Close')).toBeOnTheScreen();
});

test('double taps at the right skip forward, and add up', async () => {
  await watch();
  const atRight = [
    { state: State.ACTIVE, x: Dimensions.get('window').width - 10 },
  ];
  await gesture('double-tap', atRight);
  await gesture('double-tap', atRight);
  expect(platform.video.controls.seek).toHaveBeenLastCalledWith(20);
  expect(screen.getByText('20 s')).toBeOnTheScreen();
});

test('a screen reader moves the seek bar in 10 s steps', async () => {
  await watch();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:10 of 25:00',
  });
});

test("the playhead's tick does not redraw the picture", async () => {
  await watch();
  const propsBefore = platform.video.props;
  await reach(2);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2 });
  expect(platform.video.props).toBe(propsBefore);
});

test('Skip Intro stays when the controls have faded', async () => {
  await watch();
  await pass(4000);
  await reach(21);
  await tap('Skip Intro');
  expect(platform.video.controls.seek).toHaveBeenCalledWith(65);
  expect(button('Skip Intro')).toBeNull();
});

async function openQualityOfHevc() {
  episode.originalBlockedBy = "This device can't play HEVC.";
  await watch();
  await tap('Quality, Auto');
}

test("the quality menu names Auto's rung", async () => {
  await openQualityOfHevc();
  expect(screen.getByRole('radio', { name: /^Auto.*Now 1080p/ })).toBeChecked();
});

test('an Original that cannot play is greyed, with the reason', async () => {
  await openQualityOfHevc();
  expect(
    screen.getByRole('radio', {
      name: "Original, This device can't play HEVC.",
    }),
  ).toBeDisabled();
});

test('Fill screen crops the picture', async () => {
  await watch();
  await tap('Fill screen');
  expect(platform.video.props.fit).toBe('cover');
});

test('a chosen speed reaches the picture', async () => {
  await watch();
  await tap('Speed, 1×');
  await tap('1.5×', 'radio');
  expect(platform.video.props.rate).toBe(1.5);
});

test('subtitles can be nudged later', async () => {
  await watch();
  await chooseFrench();
  await tap('Show subtitles later');
  await tap('Dismiss');
  expect(screen.queryByText('A line in French')).toBeNull();
  await reach(10.25);
  expect(screen.getByText('A line in French')).toBeOnTheScreen();
});

test('a word in italics is slanted', async () => {
  episode.subtitleTracks[0].cues[0].italics = [[2, 6]];
  await watch();
  await chooseFrench();
  await tap('Dismiss');
  expect(screen.getByText('line')).toHaveStyle({ fontStyle: 'italic' });
});

test('subtitles take the style chosen in Settings', async () => {
  await openApp();
  await tap('Color, White');
  await tap('Yellow', 'radio');
  await pressPlay();
  await showPicture();
  await chooseFrench();
  await tap('Dismiss');
  expect(screen.getByText('A line in French')).toHaveStyle({
    color: '#ffe066',
  });
});

test('in picture-in-picture the system draws the subtitles', async () => {
  episode.originalBlockedBy = "This device can't play HEVC.";
  await watch();
  await chooseFrench();
  await tap('Dismiss');
  await tap('Picture in picture');
  expect(platform.video.controls.enterPictureInPicture).toHaveBeenCalled();
  await act(async () => platform.video.props.onPictureInPicture(true));
  expect(platform.video.props.subtitleIndex).toBe(0);
  expect(screen.queryByText('A line in French')).toBeNull();
});

test('Cast starts only when asked, and then takes the picture', async () => {
  await watch();
  expect(platform.cast.isStarted).toBe(false);
  await tap('Cast');
  await tap('Living room TV');
  await pass(500);
  expect(screen.getByText(/Playing on Living room TV/)).toBeOnTheScreen();
  expect(platform.video.props).toBeNull();
});

test('the next episode rolls in with no controls and no dots', async () => {
  const next = server.state.items.find(item => item.title === 'Low Tide');
  server.route(`GET /items/${episode.id}`, () => ({ ...episode, next }));
  await watch();
  await pass(4000);
  await reach(1493);
  expect(screen.getByText('Up next in 7 s')).toBeOnTheScreen();
  await act(async () => platform.video.props.onEnd());
  await pass(1000);
  expect(platform.video.props.source.title).toBe('Low Tide');
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(button('Close')).toBeNull();
});

test('the player closes when nothing follows', async () => {
  episode = server.state.items.find(item => item.title === 'The Keeper');
  await watch();
  await act(async () => platform.video.props.onEnd());
  await pass();
  expect(platform.video.props).toBeNull();
});
