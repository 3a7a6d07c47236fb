import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { ChoiceSheet } from '../../src/components/ui/ChoiceSheet';
import { confirm } from '../../src/components/ui/confirm';
import { Sheet } from '../../src/components/ui/Sheet';
import { openSheet } from '../../src/stores/sheets';
import { tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';

const QUALITIES = [
  {
    value: 'original',
    label: 'Original',
    reason: 'Needs HEVC',
    disabled: true,
  },
  { value: '720p', label: '720p' },
];

const heading = name => screen.queryByRole('heading', { name });

function offerQualities(onChoose) {
  act(() =>
    openSheet(ChoiceSheet, { title: 'Quality', options: QUALITIES, onChoose }),
  );
}

function askToDelete() {
  const answer = jest.fn();
  act(() => {
    confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(answer);
  });
  return answer;
}

beforeEach(() => renderWithServices(<Button label="Behind" />));
afterEach(() => jest.restoreAllMocks());

test('a choice is handed over and closes its sheet', async () => {
  const onChoose = jest.fn();
  offerQualities(onChoose);
  await tap('720p', 'radio');
  expect(onChoose).toHaveBeenCalledWith('720p');
  expect(heading('Quality')).toBeNull();
});

test('an unavailable choice gives its reason and cannot be taken', () => {
  const onChoose = jest.fn();
  offerQualities(onChoose);
  expect(
    screen.getByRole('radio', { name: 'Original, Needs HEVC' }),
  ).toBeDisabled();
});

test('a screen reader cannot reach what lies behind a sheet', () => {
  offerQualities();
  expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

test("Android's Back closes the sheet", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  offerQualities();
  const [, pressBack] = listen.mock.lastCall;
  act(() => {
    pressBack();
  });
  expect(heading('Quality')).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])('%s answers a confirmation with %p', async (button, isAgreed) => {
  const answer = askToDelete();
  await tap(button);
  expect(answer).toHaveBeenCalledWith(isAgreed);
});

/** Asks the views round a control, as React Native does when a finger comes down. */
function isTouchable(control) {
  return (
    !control ||
    (!control.props.onStartShouldSetResponderCapture?.() &&
      isTouchable(control.parent))
  );
}

test('a row that has closed its sheet takes no second touch, even before a redraw', async () => {
  askToDelete();
  const row = screen.getByRole('button', { name: 'Delete' });
  await waitFor(() => expect(isTouchable(row)).toBe(true));
  await act(async () => {
    fireEvent.press(row);
    expect(isTouchable(row)).toBe(false);
  });
});

describe('dismissing a sheet with unsaved edits', () => {
  beforeEach(() => {
    act(() => openSheet(Sheet, { title: 'Rename', isDirty: true }));
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  });

  test('can be called off', async () => {
    await tap('Keep editing');
    expect(heading('Rename')).toBeOnTheScreen();
  });

  test('closes it once the user agrees', async () => {
    await tap('Discard changes');
    expect(screen.getByRole('button', { name: 'Behind' })).toBeOnTheScreen();
  });
});
