import { screen } from '@testing-library/react-native';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const backButton = () => screen.findByRole('button', { name: 'Back' });

beforeEach(() => renderApp());

test('the dock stays over the Detail that a tile opens', async () => {
  await tap('Winter Post, movie');
  await backButton();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a tab in the dock leaves a pushed screen', async () => {
  await tap('Winter Post, movie');
  await backButton();
  await tap('Library', 'tab');
  expect(await screen.findByText('3 movies')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('the dock hides for the player', async () => {
  await tap('Library', 'tab');
  await tap('Show as list');
  await tap('More for Winter Post');
  await tap('Play');
  expect(
    screen.queryByLabelText('Sections', { includeHiddenElements: true }),
  ).toBeNull();
});
