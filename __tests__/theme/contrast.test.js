import { AVATARS } from '../../contract/avatars';
import { avatarFills } from '../../src/theme/avatarFills';
import { BLACK, scrimOpacity, themes, WHITE } from '../../src/theme/themes';

const TEXT_MINIMUM = 4.5;
const SHAPE_MINIMUM = 3;
const INKS = [
  'textMain',
  'textMuted',
  'textHint',
  'brand',
  'negative',
  'positive',
];

function channelsOf(color) {
  return Array.isArray(color)
    ? color
    : color.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);
}

function blend(top, opacity, bottom) {
  const under = channelsOf(bottom);
  return channelsOf(top).map(
    (value, index) => value * opacity + under[index] * (1 - opacity),
  );
}

function luminanceOf(color) {
  const [red, green, blue] = channelsOf(color).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map(color => luminanceOf(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.values(themes))('$label', ({ colors, frost }) => {
  const faintestOn = surface =>
    Math.min(...INKS.map(ink => contrast(colors[ink], surface)));

  test.each(['ground', 'raised', 'sunken', 'brandWash'])(
    'all text is readable on %s',
    surface => {
      expect(faintestOn(colors[surface])).toBeGreaterThanOrEqual(TEXT_MINIMUM);
    },
  );

  test.each([BLACK, WHITE])(
    'all text is readable on a frosted bar over %s artwork',
    artwork => {
      const pane = blend(colors.raised, frost.opacity, artwork);
      for (const sheen of [frost.sheenFrom, frost.sheenTo]) {
        expect(faintestOn(blend(WHITE, sheen, pane))).toBeGreaterThanOrEqual(
          TEXT_MINIMUM,
        );
      }
    },
  );

  test.each([
    ['onBrand', 'brand'],
    ['onBrand', 'negative'],
    ['textMain', 'ambientFrom'],
    ['textMain', 'ambientTo'],
  ])('%s text is readable on %s', (ink, surface) => {
    expect(contrast(colors[ink], colors[surface])).toBeGreaterThanOrEqual(
      TEXT_MINIMUM,
    );
  });

  test.each(['ground', 'raised'])("a field's edge shows on %s", surface => {
    expect(contrast(colors.fieldEdge, colors[surface])).toBeGreaterThanOrEqual(
      SHAPE_MINIMUM,
    );
  });
});

describe('over a white picture', () => {
  const { colors } = themes.lamplight;
  const scrim = blend(BLACK, scrimOpacity.media, WHITE);

  test('text is readable', () => {
    expect(contrast(colors.textMain, scrim)).toBeGreaterThanOrEqual(
      TEXT_MINIMUM,
    );
  });

  test('the progress fill shows', () => {
    expect(contrast(colors.brand, scrim)).toBeGreaterThanOrEqual(SHAPE_MINIMUM);
  });
});

test.each(AVATARS)('the %s avatar stands out from its colour', preset => {
  expect(
    contrast(themes.lamplight.colors.textMain, avatarFills[preset]),
  ).toBeGreaterThanOrEqual(SHAPE_MINIMUM);
});
