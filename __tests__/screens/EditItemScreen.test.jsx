import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { fill, tap } from '../../test/app/gestures';
import { renderDetail } from '../../test/app/renderDetail';

async function openEditor() {
  const phone = await renderDetail([makeItem({ title: 'Rip', year: 1994 })]);
  await tap('Edit');
  return phone;
}

const bodiesSentTo = (server, route) =>
  server.requestsTo(route).map(request => request.body);

test('a saved title shows on Detail', async () => {
  await openEditor();
  await fill('Title', 'Oars');
  await tap('Save');
  expect(
    await screen.findByRole('heading', { name: 'Oars' }),
  ).toBeOnTheScreen();
});

test('only what was changed is sent', async () => {
  const { server } = await openEditor();
  await fill('Genres', 'Drama,  Sport,');
  await tap('Save');
  expect(bodiesSentTo(server, 'PATCH /items/:id')).toEqual([
    { genres: ['Drama', 'Sport'] },
  ]);
});

test('a year that is no year is explained beside its field', async () => {
  await openEditor();
  await fill('Year', '94');
  await tap('Save');
  expect(screen.getByText('Enter a year such as 1994.')).toBeOnTheScreen();
});

test('a refused save keeps what was typed', async () => {
  const { server } = await openEditor();
  await fill('Title', 'Oars');
  server.fail(422, { only: 'PATCH /items/:id', message: 'Not that rating.' });
  await tap('Save');
  expect(await screen.findByText('Not that rating.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oars');
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await fill('Title', 'Oars');
  await tap('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('undoing brings back what the files say', async () => {
  await openEditor();
  await fill('Title', 'Oars');
  await tap('Save');
  await tap('Edit');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Undo my corrections' }),
  );
  await tap('Undo corrections');
  expect(await screen.findByDisplayValue('Rip')).toBeOnTheScreen();
});

test('a rating for the folder leaves its empty fields to the files', async () => {
  const { server } = await openEditor();
  await tap('Films');
  await fill('Age rating', 'PG');
  await tap('Apply to folder');
  expect(await screen.findByText('Changed 1 item')).toBeOnTheScreen();
  expect(bodiesSentTo(server, 'PATCH /sources/:id/edits')).toEqual([
    { folder: '', ageRating: 'PG' },
  ]);
});

test('a folder form sends a field that was emptied, and none that was left alone', async () => {
  const { server } = await openEditor();
  await tap('Films');
  await fill('Moods', 'Calm');
  await fill('Age rating', 'PG');
  await tap('Apply to folder');
  await tap(/^Films/);
  await fill('Moods', '');
  await tap('Apply to folder');
  const saves = server.requests.filter(({ body }) => body?.folder === '');
  expect(saves.pop().body).toEqual({ folder: '', moods: null });
});

test('a chosen frame becomes the poster', async () => {
  const { server } = await openEditor();
  await tap('Change poster');
  await tap('Frame at 20:00');
  await waitFor(() =>
    expect(server.state.items[0].artworkUrl).toBe('frames/1200'),
  );
});
