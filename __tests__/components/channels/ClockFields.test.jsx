import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { channelPlan } from '../../../contract/channels';
import {
  formatHour,
  formatTime,
} from '../../../src/components/channels/editor/clock/blockTimes';
import { ClockFields } from '../../../src/components/channels/editor/clock/ClockFields';
import { createLabels } from '../../../src/components/channels/editor/labels';
import { fill, tap } from '../../../test/app/gestures';
import { renderWithServices } from '../../../test/app/renderWithServices';

jest.mock('../../../src/utils/phoneTimeZone', () => ({
  phoneTimeZone: () => 'Europe/London',
}));

const CARTOONS = {
  id: '7f6f5b0e-3c1d-4a52-9a55-0d6a1f1c2b3a',
  name: 'Cartoons',
  days: [6],
  from: '07:00',
  to: '11:00',
};

/** The form's values, as they stand. */
let channel;

function Form({ fields, preview }) {
  const [values, setValues] = useState({
    name: '',
    ...channelPlan.parse(fields),
  });
  channel = values;
  return (
    <ClockFields
      channel={values}
      labels={createLabels()}
      preview={preview}
      onChange={changes => setValues(current => ({ ...current, ...changes }))}
    />
  );
}

const showClock = (fields = {}, preview) =>
  renderWithServices(<Form fields={fields} preview={preview} />);

async function startFirstBlock(fields) {
  await showClock(fields);
  await tap(/^Times and bumpers/);
  await tap('Add a block');
}

async function setHour(end, hour) {
  await tap(new RegExp(`^${end}, `));
  await tap(formatHour(hour), 'radio');
}

test('a channel with no clock shows only one folded line', async () => {
  await showClock();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a block gets the days and times that are tapped', async () => {
  await startFirstBlock();
  await tap('Sunday', 'checkbox');
  await tap('Saturday', 'checkbox');
  await setHour('From', 7);
  await tap('30 minutes past', 'radio');
  await setHour('To', 11);
  await tap('Done');
  expect(channel.blocks).toMatchObject([
    { days: [6, 7], from: '07:30', to: '11:00' },
  ]);
});

test('the first block gives the channel the phone’s time zone', async () => {
  await startFirstBlock();
  await tap('Weekdays');
  await tap('Done');
  expect(channel.timeZone).toBe('Europe/London');
});

test('an edit keeps the block’s id, and the channel’s time zone', async () => {
  await showClock({ blocks: [CARTOONS], timeZone: 'Asia/Tokyo' });
  await tap(/^Cartoons/);
  await tap('Off air', 'radio');
  await tap('Done');
  expect(channel).toMatchObject({
    timeZone: 'Asia/Tokyo',
    blocks: [{ id: CARTOONS.id, isOffAir: true }],
  });
});

test('a block with no days is refused with the reason', async () => {
  await startFirstBlock();
  await tap('Done');
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(channel.blocks).toEqual([]);
});

test('an overlap is named as soon as it is made, and can’t be kept', async () => {
  await showClock({ blocks: [CARTOONS] });
  await tap('Add a block');
  await fill('Block name', 'News');
  await tap('Weekends');
  await setHour('From', 10);
  expect(
    screen.getByText('On Saturday, “Cartoons” overlaps “News”.'),
  ).toBeOnTheScreen();
  await tap('Done');
  expect(channel.blocks).toHaveLength(1);
});

test('dismissing a changed block asks first', async () => {
  await startFirstBlock();
  await fill('Block name', 'News');
  await tap('Dismiss');
  await tap('Keep editing');
  expect(screen.getByLabelText('Block name')).toHaveDisplayValue('News');
});

test('a block can start from the usual mix', async () => {
  await startFirstBlock({ rules: { genres: ['Animation'] } });
  await tap('Weekends');
  await tap('Copy the usual mix');
  await tap('Done');
  expect(channel.blocks[0].rules.genres).toEqual(['Animation']);
});

test('a block is removed after a question', async () => {
  await showClock({ blocks: [CARTOONS] });
  await tap(/^Cartoons/);
  await tap('Remove block');
  await tap('Remove');
  expect(channel.blocks).toEqual([]);
});

test('the legend marks a block that matches nothing', async () => {
  await showClock({ blocks: [CARTOONS] }, { blocks: [{ itemCount: 0 }] });
  expect(
    screen.getByRole('button', { name: /^Cartoons, .*Nothing matches/ }),
  ).toBeOnTheScreen();
});

test('a screen reader hears the week in words', async () => {
  await showClock({ blocks: [CARTOONS], playsOnlyBlocks: true });
  const hours = `${formatTime('07:00')} to ${formatTime('11:00')}`;
  expect(screen.getByRole('img')).toHaveAccessibleName(
    `The week. Saturdays, ${hours}: Cartoons. At other times: Off air`,
  );
});

test('another time zone is found by today’s name of its city', async () => {
  await showClock({ blocks: [CARTOONS], timeZone: 'Europe/London' });
  await tap('Time zone, London');
  await fill('Search for a city', 'kolk');
  await tap(/^Kolkata/, 'radio');
  expect(channel.timeZone).toBe('Asia/Calcutta');
});
