import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addChannel, pauseOf, slotOf } from '../../dev/fake/channels';
import { createFakeServer } from '../../dev/fakeServer';
import { formatTimeOfDay } from '../../src/utils/formatDate';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { stopClockAt } from '../../test/app/stopClock';

const MINUTE_MS = 60_000;
const TUESDAY = '2027-01-12';
const SATURDAY = '2027-01-16';
let server;

/** A time in the phone's own zone. Every test starts on Tuesday at 19:40. */
const at = (time, day = TUESDAY) => new Date(`${day}T${time}`).getTime();
const clock = time => formatTimeOfDay(at(time));

function slot(title, startMs, minutes, flags) {
  const film = server.state.items.find(item => item.kind === 'movie');
  return slotOf({ ...film, title, durationSec: minutes * 60 }, startMs, flags);
}

const add = (slots, fields) =>
  addChannel(server.state, { name: 'Porch TV', ...fields }, slots);
const addFilm = fields => add([slot('Amber Road', at('19:00'), 120)], fields);
const addPause = () =>
  add([
    slot('Early News', at('19:00'), 30),
    slot('Amber Road', at('20:00'), 90),
  ]);
const addBumper = () =>
  add([
    slot('Station Jingle', at('19:35'), 25, { isFiller: true }),
    slot('Amber Road', at('20:00'), 90),
  ]);
const addWeekendOnly = () =>
  add([
    pauseOf(at('00:00'), at('19:30', SATURDAY), { isOffAir: true }),
    slot('Puffins', at('19:30', SATURDAY), 60),
  ]);

/** The fake forms no groups, so this gives the guide the one `cell` that the server would. */
function showAsOneCell({ slots, ...channel }, cell) {
  const whole = {
    ...slots[0],
    end: slots.at(-1).end,
    namedUntil: slots[0].end,
  };
  const items = [{ ...channel, slots: [{ ...whole, ...cell }] }];
  server.route('GET /channels/guide', () => ({ items, total: 1 }));
}

function addSongs() {
  const channel = add([
    slot('Lanterns', at('19:39'), 4),
    slot('Undertow', at('19:43'), 4),
    slot('Station Jingle', at('19:47'), 1, { isFiller: true }),
    slot('Northbound', at('19:48'), 4, { isNew: true }),
  ]);
  showAsOneCell(channel, { count: 3 });
}

async function openCards(options) {
  const phone = await renderApp({ server, ...options });
  await tap('Channels', 'tab');
  return phone;
}

async function openGuide({ hasScreenReader = false } = {}) {
  const { platform } = await openCards();
  await act(async () => platform.screenReader.set(hasScreenReader));
  await tap('Guide', 'radio');
  await screen.findByRole('button', { name: /^(Watch )?Porch TV/ });
}

/** Time passes in steps, so that the screen can set its next timer in between. */
async function pass(minutes) {
  for (let passedMs = 0; passedMs < minutes * MINUTE_MS; passedMs += 10_000) {
    await act(() => jest.advanceTimersByTimeAsync(10_000));
  }
}

const button = name => screen.queryByRole('button', { name });
const expectButton = async name =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const expectTunedIn = () => expectButton('Close');

beforeEach(() => {
  stopClockAt(at('19:40'));
  server = createFakeServer();
});
afterEach(() => jest.useRealTimers());

describe('a card', () => {
  test('in a pause says what is up next, and when', async () => {
    addPause();
    await openCards();
    await expectButton(
      `Porch TV, Channel 1, Up next at ${clock('20:00')}, Amber Road`,
    );
  });

  test('names the next programme in place of a bumper', async () => {
    addBumper();
    await openCards();
    await expectText('Amber Road');
    expect(screen.queryByText(/Jingle/)).toBeNull();
  });

  test('off the air says until which day', async () => {
    addWeekendOnly();
    await openCards();
    await expectText(`Off air until Saturday at ${clock('19:30')}`);
  });

  test('marks a new programme', async () => {
    add([slot('Amber Road', at('19:00'), 120, { isNew: true })]);
    await openCards();
    await expectText('New');
  });

  test('keeps a word that is too long for it on one line', async () => {
    const name = 'Samstagvormittagszeichentrickfilmsonderprogramm';
    addFilm({ name });
    await openCards();
    expect(await screen.findByText(name)).toHaveProp('numberOfLines', 1);
  });

  test('follows a new name from another phone within a minute', async () => {
    const channel = addFilm();
    await openCards();
    await expectText('Porch TV');
    channel.name = 'Matinee';
    await pass(0.5);
    await expectText('Matinee');
  });
});

describe('parking', () => {
  test('a channel that is parked from its menu moves under Parked', async () => {
    addFilm();
    await openCards();
    await tap('More for Porch TV');
    await tap(/^Park channel/);
    await expectButton('Porch TV, Channel 1, parked');
  });

  test('a channel that is brought back has its card again', async () => {
    addFilm({ isParked: true });
    await openCards();
    await tap('Porch TV, Channel 1, parked');
    await tap(/^Bring back/);
    await expectButton(/^Porch TV, Channel 1, now Amber Road/);
  });

  test('a guide whose channels are all parked says so, and leads to them', async () => {
    addFilm({ isParked: true });
    await openCards();
    await tap('Guide', 'radio');
    await expectText('Every channel is parked');
    await tap('See parked channels');
    await expectButton('Porch TV, Channel 1, parked');
  });

  test('a channel that cannot come back says why', async () => {
    const message = 'No items match these rules';
    addFilm({ isParked: true });
    await openCards();
    server.fail(422, { only: 'PATCH /channels/:id', message });
    await tap('Porch TV, Channel 1, parked');
    await tap(/^Bring back/);
    await expectText(message);
  });
});

describe('the guide', () => {
  test('tunes in on a tap on the break that is on', async () => {
    addPause();
    await openGuide();
    await tap(`Break, until ${clock('20:00')}`);
    await expectTunedIn();
  });

  test('does not call the time before a channel was made off air', async () => {
    add([slot('Amber Road', at('19:39'), 120)]);
    await openGuide();
    expect(screen.queryByText('Off air')).toBeNull();
  });

  test('shows a later break with nothing to tap', async () => {
    add([
      slot('Amber Road', at('19:00'), 60),
      slot('Late News', at('20:30'), 30),
    ]);
    await openGuide();
    await expectText('Break');
    expect(button(/^Break/)).toBeNull();
  });

  test('shows a short break as soon as its programme has ended', async () => {
    showAsOneCell(
      add([
        slot('Early News', at('19:19'), 22),
        pauseOf(at('19:41'), at('19:49')),
      ]),
    );
    await openGuide();
    await pass(1);
    expect(button(`Break, until ${clock('19:49')}`)).toBeOnTheScreen();
  });

  test('marks a new programme', async () => {
    add([slot('Amber Road', at('19:00'), 120, { isNew: true })]);
    await openGuide();
    await expectButton(/^Amber Road, New, /);
  });

  test('tells a screen reader until when a channel is off the air', async () => {
    addWeekendOnly();
    await openGuide({ hasScreenReader: true });
    await tap('Porch TV, Off air');
    await expectButton(`Off air, until Saturday at ${clock('19:30')}`);
  });

  test('shows Saturday on a Tuesday', async () => {
    addWeekendOnly();
    await openGuide({ hasScreenReader: true });
    await tap('Saturday', 'tab');
    await tap('Porch TV, Off air');
    await expectButton(/^Puffins, /);
  });

  test('goes back to today on Now', async () => {
    addFilm();
    await openGuide();
    await tap('Saturday', 'tab');
    await tap('Now');
    await expectButton(/^Amber Road, /);
  });

  test('gives each line of a narrow cell a text of its own, so that no word breaks', async () => {
    add([slot('The Lighthouse', at('19:30'), 12)]);
    await openGuide();
    expect(screen.getByText('Lighthouse')).toHaveProp('numberOfLines', 1);
  });
});

describe('a group of short items', () => {
  test('names the next one at the moment that it starts', async () => {
    addSongs();
    await openGuide();
    await pass(3);
    expect(button(/^Undertow, and more, /)).toBeOnTheScreen();
  });

  test('names none that has ended while its items cannot be loaded', async () => {
    addSongs();
    server.fail(500, { only: 'GET /channels/:id/guide' });
    await openGuide();
    await pass(3);
    expect(button(/^Short programmes, /)).toBeOnTheScreen();
  });

  test('lists the rest of its items, without the bumpers', async () => {
    addSongs();
    await openGuide();
    await tap(/^Lanterns, and more, /);
    await expectButton(/^Northbound, .* · New$/);
    expect(button(/^(Station Jingle|Break)/)).toBeNull();
  });

  test('tunes in from the item that is on', async () => {
    addSongs();
    await openGuide();
    await tap(/^Lanterns, and more, /);
    await tap('Lanterns, On now');
    await expectTunedIn();
  });
});

describe('after a change on another phone', () => {
  const countOf = name => server.requestsTo(name).length;

  test('a row takes its new name within a minute', async () => {
    const channel = addFilm();
    await openGuide();
    channel.name = 'Matinee';
    await pass(1);
    expect(button('Watch Matinee')).toBeOnTheScreen();
  });

  test("a deleted channel's row goes within a minute", async () => {
    addFilm();
    await openGuide();
    server.state.channels.pop();
    await pass(1);
    expect(button('Watch Porch TV')).toBeNull();
  });

  test('the guide is loaded once more, and then left alone', async () => {
    const channel = addFilm();
    await openGuide();
    channel.name = 'Matinee';
    await pass(3);
    expect(countOf('GET /channels/guide')).toBe(2);
  });

  test('nothing is asked from behind another tab', async () => {
    addFilm();
    await openGuide();
    await tap('Search', 'tab');
    await pass(1);
    expect(countOf('GET /channels/revision')).toBe(0);
  });

  test('nothing is asked while the app is in the background', async () => {
    const { currentState } = AppState;
    addFilm();
    await openGuide();
    AppState.currentState = 'background';
    await pass(1);
    AppState.currentState = currentState;
    expect(countOf('GET /channels/revision')).toBe(0);
  });
});
