import { fireEvent, screen } from '@testing-library/react-native';
import Popcorn from 'lucide-react-native/icons/popcorn';
import { Image } from 'react-native';
import { LOGO_SYMBOLS, logoChoice } from '../../../contract/logos';
import { createFakeServer } from '../../../dev/fakeServer';
import { LogoField } from '../../../src/components/channels/editor/logo/LogoField';
import { ChannelLogo } from '../../../src/components/guide/ChannelLogo';
import { logoGlyphs } from '../../../src/components/guide/logoGlyphs';
import { HOME_URL } from '../../../test/app/createTestServices';
import { fill, tap } from '../../../test/app/gestures';
import { renderWithServices } from '../../../test/app/renderWithServices';
import { MIDWEEK_NOON, stopClockAt } from '../../../test/app/stopClock';

const name = 'Saturday cartoons';
const POPCORN = { symbol: 'popcorn', color: 'teal' };
const logoUrl = 'channel-logos/a1';

const initials = () =>
  screen.queryByText('SC', { includeHiddenElements: true });
const picture = () => screen.UNSAFE_queryByType(Image);

describe("a channel's logo", () => {
  const show = fields =>
    renderWithServices(<ChannelLogo channel={{ name, ...fields }} />);

  test('is its initials until one is chosen', async () => {
    await show();
    expect(initials()).not.toBeNull();
  });

  test('is drawn on the phone if it is a symbol, so it shows offline', async () => {
    await show({ logo: POPCORN, logoUrl });
    expect(screen.UNSAFE_queryByType(Popcorn)).not.toBeNull();
    expect(picture()).toBeNull();
  });

  test('can be any symbol that the server accepts', () => {
    expect(Object.keys(logoGlyphs).sort()).toEqual(
      Object.keys(LOGO_SYMBOLS).sort(),
    );
  });

  test('is fetched from the server if this app does not know its symbol', async () => {
    await show({ logo: { ...POPCORN, symbol: 'dragon' }, logoUrl });
    expect(picture().props.source.uri).toContain(HOME_URL + logoUrl);
  });

  test('falls back to the initials if its picture cannot be fetched', async () => {
    await show({ logo: { revision: 'a1' }, logoUrl });
    fireEvent(picture(), 'error');
    expect(initials()).not.toBeNull();
  });
});

describe('in the editor', () => {
  let server;
  let onChange;

  const chosen = () => logoChoice.parse(onChange.mock.lastCall[0]);

  async function openLogos(value = null) {
    onChange = jest.fn();
    await renderWithServices(
      <LogoField channel={{ name }} value={value} onChange={onChange} />,
      { server },
    );
    await tap('Change logo');
  }

  beforeEach(() => {
    stopClockAt(MIDWEEK_NOON);
    server = createFakeServer();
  });
  afterEach(() => jest.useRealTimers());

  test('two taps give a channel a logo', async () => {
    await openLogos();
    await tap('Rocket', 'radio');
    expect(chosen()).toEqual({ symbol: 'rocket', color: expect.any(String) });
  });

  test('a new colour keeps the symbol', async () => {
    await openLogos(POPCORN);
    await tap('Plum', 'radio');
    expect(chosen()).toEqual({ symbol: 'popcorn', color: 'plum' });
  });

  test('a colour that is tapped first goes to the symbol that follows', async () => {
    await openLogos();
    await tap('Green', 'radio');
    await tap('Ghost', 'radio');
    expect(chosen()).toEqual({ symbol: 'ghost', color: 'green' });
  });

  test("a film's poster is found by its title", async () => {
    const film = server.state.items.find(one => one.title === 'Harbour Lights');
    film.artworkUrl = 'artwork/a1';
    await openLogos();
    await tap('Picture', 'radio');
    await fill('Find by title', 'harbour');
    await tap('Harbour Lights', 'radio');
    expect(chosen()).toEqual({ itemId: film.id });
  });

  test('the logo can be given up for the initials', async () => {
    await openLogos(POPCORN);
    await tap('Use initials');
    expect(chosen()).toBeNull();
  });
});
