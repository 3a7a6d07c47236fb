const linen = {
  name: 'linen',
  label: 'Linen',
  isDark: false,
  frost: { opacity: 0.94, sheenFrom: 0.14, sheenTo: 0.035, rim: 0.18 },
  colors: {
    ground: '#e9dfd1',
    raised: '#f4ece0',
    sunken: '#d9cdb9',
    brandWash: '#e0ccba',
    textMain: '#2a221c',
    textMuted: '#504840',
    textHint: '#5e554d',
    brand: '#7d4b2d',
    onBrand: '#f4ece0',
    brandHalo: '#b06a3f',
    negative: '#993727',
    positive: '#276243',
    fieldEdge: '#867d73',
    divider: '#2a221c1a',
    ambientFrom: '#d9cdb9',
    ambientTo: '#bca790',
  },
};

const lamplight = {
  name: 'lamplight',
  label: 'Lamplight',
  isDark: true,
  frost: { opacity: 0.94, sheenFrom: 0.02, sheenTo: 0, rim: 0.14 },
  colors: {
    ground: '#1a1612',
    raised: '#231e18',
    sunken: '#110e0b',
    brandWash: '#3e2e23',
    textMain: '#f0e8dc',
    textMuted: '#b2aba1',
    textHint: '#a19a91',
    brand: '#e09971',
    onBrand: '#231e18',
    brandHalo: '#e09971',
    negative: '#db8173',
    positive: '#45ac75',
    fieldEdge: '#706a63',
    divider: '#f0e8dc1a',
    ambientFrom: '#0f0c09',
    ambientTo: '#1c1813',
  },
};

const peony = {
  name: 'peony',
  label: 'Peony',
  isDark: false,
  frost: linen.frost,
  colors: {
    ground: '#f3e8e4',
    raised: '#fbf3ef',
    sunken: '#e6d2cf',
    brandWash: '#e7d0d0',
    textMain: '#2a1f23',
    textMuted: '#564b4d',
    textHint: '#64595b',
    brand: '#8b4657',
    onBrand: '#fbf3ef',
    brandHalo: '#a8556a',
    negative: '#a13929',
    positive: '#2a6747',
    fieldEdge: '#8c8182',
    divider: '#2a1f231a',
    ambientFrom: '#e6d2cf',
    ambientTo: '#c89eaa',
  },
};

export const themes = { linen, lamplight, peony };

export const BLACK = '#000000';
export const WHITE = '#ffffff';

/** How much black lies behind a sheet, and under text drawn on a picture. */
export const scrimOpacity = { sheet: 0.45, media: 0.66 };

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

export const MEDIA_SCRIM = withOpacity(BLACK, scrimOpacity.media);
