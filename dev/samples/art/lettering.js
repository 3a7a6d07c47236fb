import path from 'node:path';
import sharp from 'sharp';
import { projectPath } from '../../../server/src/core/projectPath';
import { isDark, PALETTES } from './palettes';

const FONTS_DIR = projectPath('assets/fonts');

// `size` is a share of the picture's width, and `tracking` a share of `size`.
const STYLES = {
  block: {
    weight: 'Bold',
    size: 0.15,
    tracking: -0.01,
    leading: 0.72,
    capitals: true,
    align: 'centre',
  },
  airy: {
    weight: 'Medium',
    size: 0.1,
    tracking: 0.2,
    leading: 0.95,
    capitals: true,
    align: 'centre',
  },
  plain: {
    weight: 'Bold',
    size: 0.15,
    tracking: -0.04,
    leading: 0.72,
    align: 'left',
  },
};
const CREDIT = {
  weight: 'SemiBold',
  size: 0.028,
  tracking: 0.22,
  capitals: true,
};

/** Sets text as a transparent PNG, and resolves to sharp's `{ data, info }`. */
export function setText(
  text,
  { weight, sizePx, colour, tracking = 0, leading = 1, capitals, align },
) {
  const escaped = (capitals ? text.toUpperCase() : text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');
  const spacing = Math.round(tracking * sizePx * 1024);
  return sharp({
    text: {
      text: `<span foreground="${colour}" letter_spacing="${spacing}" line_height="${leading}">${escaped}</span>`,
      font: `Hanken Grotesk ${weight} ${Math.round(sizePx)}`,
      fontfile: path.join(FONTS_DIR, `HankenGrotesk-${weight}.ttf`),
      align,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
}

/** Breaks a title at the space nearest to its middle. */
function inTwoLines(title) {
  const offCentre = index => Math.abs(index - title.length / 2);
  const spaces = [...title.matchAll(/ /g)].map(match => match.index);
  const [at] = spaces.sort((a, b) => offCentre(a) - offCentre(b));
  return at ? `${title.slice(0, at)}\n${title.slice(at + 1)}` : title;
}

/** The layers that put a title, with a line of credit above it, on a picture. */
export function titleLayers(
  { title, credit, palette, lettering = 'plain', titleAtFoot },
  { width, height },
) {
  const ink = PALETTES[palette];
  const colour = titleAtFoot || isDark(ink.top) ? ink.light : ink.near;
  const style = STYLES[lettering];
  const marginPx = Math.round(width * 0.08);
  const measurePx = Math.min(width, height * 0.78);

  async function layer(text, textStyle, topShare) {
    const sizePx = textStyle.size * measurePx;
    const set = await setText(text, { ...textStyle, sizePx, colour });
    const { data, info } = await sharp(set.data)
      .resize({ width: width - 2 * marginPx, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    const left =
      style.align === 'left' ? marginPx : Math.round((width - info.width) / 2);
    return { input: data, left, top: Math.round(topShare * height) };
  }

  const top = titleAtFoot ? 0.73 : 0.058;
  return Promise.all([
    layer(credit, CREDIT, top),
    layer(inTwoLines(title), style, top + 0.042),
  ]);
}
