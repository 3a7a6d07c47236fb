import { screen } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { openFromMenu, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

async function openFavorites(favorites) {
  const server = createFakeServer({ items: favorites.map(makeItem) });
  const { items, marks, profiles } = server.state;
  for (const { id } of items) {
    marks[`${profiles[0].id}/${id}`] = { isFavorite: true };
  }
  await renderApp({ server });
  await openFromMenu('Favorites');
}

test('no favorites gets a hint', async () => {
  await openFavorites([]);
  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('each kind has its section', async () => {
  await openFavorites([{ title: 'Heron' }, { title: 'Halves', kind: 'album' }]);
  for (const name of ['Movies', 'Albums']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a long section leads to all of its favorites', async () => {
  await openFavorites(
    Array.from({ length: 13 }, (_, n) => ({ title: `Film ${n}` })),
  );
  await tap('See all 13');
  expect(await screen.findByText('13 favorites')).toBeOnTheScreen();
});
