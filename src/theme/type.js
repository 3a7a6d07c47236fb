/** A weight is chosen by family. Setting `fontWeight` loses the font on Android. */
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semiBold: 'HankenGrotesk-SemiBold',
  bold: 'HankenGrotesk-Bold',
};

/**
 * Text scales to 200%, except in the floating bars, badges and guide cells.
 * Titles start large, so they stop where a long word still fits a line.
 */
export const maxFontScale = { content: 2, title: 1.4, compact: 1.3 };

/** From this scale on, what stood side by side is stacked, and grids lose a column. */
export const LARGE_TEXT_FROM_SCALE = 1.4;

function face(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  displayLarge: face(fonts.regular, 44, 48, -1.3),
  displaySmall: face(fonts.regular, 34, 38, -1),
  headingLarge: face(fonts.semiBold, 26, 30, -0.4),
  headingMedium: face(fonts.semiBold, 22, 28, -0.1),
  headingSmall: face(fonts.semiBold, 17, 22),
  posterTitle: face(fonts.semiBold, 20, 23, -0.4),
  itemName: face(fonts.medium, 15, 20),
  tileName: face(fonts.medium, 13, 17),
  reading: face(fonts.regular, 15, 22),
  supporting: face(fonts.regular, 13.5, 19),
  caption: face(fonts.regular, 12, 16),
  overline: { ...face(fonts.medium, 11, 14, 0.9), textTransform: 'uppercase' },
  badge: { ...face(fonts.bold, 11, 14, 0.6), textTransform: 'uppercase' },
};

// Arabic, the Indic scripts, Thai and their neighbours.
const JOINED_OR_TALL = /[\u0600-\u109f]/;
const TALL_LINE_SHARE = 1.4;

/** A variant's style for `text`. Tracking would part joined letters, and a title's tight lines clip tall ones. */
export function textStyleOf(variant, text) {
  const style = textStyles[variant];
  if (typeof text !== 'string' || !JOINED_OR_TALL.test(text)) {
    return style;
  }
  const tallLine = Math.round(style.fontSize * TALL_LINE_SHARE);
  return {
    ...style,
    letterSpacing: 0,
    lineHeight: Math.max(style.lineHeight, tallLine),
  };
}
