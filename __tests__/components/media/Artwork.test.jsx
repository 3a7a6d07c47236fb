import { fireEvent, screen } from '@testing-library/react-native';
import Music from 'lucide-react-native/icons/music';
import { Image } from 'react-native';
import { Artwork } from '../../../src/components/media/Artwork';
import { Glow } from '../../../src/components/media/poster/Glow';
import { HOME_URL } from '../../../test/app/createTestServices';
import { renderWithServices } from '../../../test/app/renderWithServices';

const movie = {
  kind: 'movie',
  title: 'Harbour Lights',
  artworkUrl: 'artwork/a1',
};

const show = fields =>
  renderWithServices(<Artwork item={{ ...movie, ...fields }} width={112} />);
const lettering = text =>
  screen.queryByText(text, { includeHiddenElements: true });
const picture = () => screen.UNSAFE_getByType(Image);
const addresses = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

test('a picture is fetched at about the size that it is drawn', async () => {
  await show();
  expect(addresses()).toEqual([`${HOME_URL}artwork/a1?width=240`]);
});

test('a wide frame that stands in for a poster is fetched wider, to stay sharp', async () => {
  await show({ artworkType: 'frame' });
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

test('a frame in place of a poster has the title and the year set on it', async () => {
  await show({ artworkType: 'frame', year: 2019 });
  fireEvent(picture(), 'load');
  expect(lettering('Harbour Lights')).toBeOnTheScreen();
  expect(lettering('2019')).toBeOnTheScreen();
});

test("a screen reader does not hear a poster's title a second time", async () => {
  await show({ artworkType: 'frame' });
  expect(screen.queryByText('Harbour Lights')).toBeNull();
});

test('a poster with no likeness yet shows the title until it has loaded', async () => {
  await show();
  expect(lettering('Harbour Lights')).toBeOnTheScreen();
  fireEvent(picture(), 'load');
  expect(lettering('Harbour Lights')).toBeNull();
});

test('a poster that fails gives way to the title', async () => {
  await show();
  fireEvent(picture(), 'error');
  expect(addresses()).toEqual([]);
  expect(lettering('Harbour Lights')).toBeOnTheScreen();
});

test('an episode whose frame is blank gets a drawn picture instead', async () => {
  await show({ kind: 'episode', artworkType: 'blank' });
  expect(addresses()).toEqual([]);
  expect(screen.UNSAFE_queryByType(Glow)).not.toBeNull();
});

test("a cover that is slow shows the title's initial meanwhile", async () => {
  await show({ kind: 'album' });
  expect(lettering('H')).toBeOnTheScreen();
});

test("a cover that fails gives way to the title's initial", async () => {
  await show({ kind: 'album' });
  fireEvent(picture(), 'error');
  expect(addresses()).toEqual([]);
  expect(lettering('H')).toBeOnTheScreen();
});

test('an album with no cover and no letter in its title shows a note', async () => {
  await show({ kind: 'album', title: '( )', artworkUrl: null });
  expect(screen.UNSAFE_queryByType(Music)).not.toBeNull();
});
