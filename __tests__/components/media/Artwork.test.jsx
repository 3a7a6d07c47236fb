import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Artwork } from '../../../src/components/media/Artwork';
import { HOME_URL } from '../../../test/app/createTestServices';
import { renderWithServices } from '../../../test/app/renderWithServices';

const movie = {
  kind: 'movie',
  title: 'Harbour Lights',
  artworkUrl: 'artwork/a1',
};

const show = fields =>
  renderWithServices(<Artwork item={{ ...movie, ...fields }} width={112} />);
const addresses = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

test('a picture is fetched at about the size that it is drawn', async () => {
  await show();
  expect(addresses()).toEqual([`${HOME_URL}artwork/a1?width=240`]);
});

test('a wide frame that stands in for a poster is fetched wider, to stay sharp', async () => {
  await show({ backdropUrl: movie.artworkUrl });
  expect(addresses()).toEqual([`${HOME_URL}artwork/a1?width=480`]);
});

test('a picture on the phone is read as it is', async () => {
  await show({ artworkUrl: 'file:///downloads/a1.jpg' });
  expect(addresses()).toEqual(['file:///downloads/a1.jpg']);
});

test('a likeness shows under a picture that is on its way', async () => {
  await show({ thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI' });
  expect(addresses()[0]).toMatch(/^data:image\/png;base64,/);
});

test("a picture that fails gives way to the title's initial", async () => {
  await show();
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(
    screen.getByText('H', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
