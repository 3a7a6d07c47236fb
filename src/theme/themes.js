import { COLORS } from '../../contract/colors';

const linen = {
  name: 'linen',
  label: 'Linen',
  isDark: false,
  frost: { opacity: 0.94, sheenFrom: 0.14, sheenTo: 0.035, rim: 0.18 },
  colors: COLORS.linen,
};

const lamplight = {
  name: 'lamplight',
  label: 'Lamplight',
  isDark: true,
  frost: { opacity: 0.94, sheenFrom: 0.02, sheenTo: 0, rim: 0.14 },
  colors: COLORS.lamplight,
};

const peony = {
  name: 'peony',
  label: 'Peony',
  isDark: false,
  frost: linen.frost,
  colors: COLORS.peony,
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
