import path from 'node:path';
import sharp from 'sharp';
import { setText } from '../art/lettering';
import { options } from './ffmpeg';

const CELL = { width: 26, height: 52 };
const GLYPHS = [...'0123456789:'];
const COLON = GLYPHS.indexOf(':');
const BLANK = GLYPHS.length;
// Which glyph each cell of " mm:ss " shows at `t` seconds.
const CELLS = [
  BLANK,
  'floor(t/600)',
  'mod(floor(t/60),10)',
  COLON,
  'mod(floor(t/10),6)',
  'mod(floor(t),10)',
  BLANK,
];

async function glyphLayer(glyph, row) {
  const { data, info } = await setText(glyph, {
    weight: 'SemiBold',
    sizePx: 38,
    colour: '#fff6e0',
  });
  return {
    input: data,
    left: Math.round((CELL.width - info.width) / 2),
    top: Math.round((row + 0.5) * CELL.height - info.height / 2),
  };
}

/**
 * A second ffmpeg input, and the filters that follow the picture's own to lay
 * a running clock on it. The digits are cut from a strip, since some builds of
 * ffmpeg have no drawtext filter.
 */
export async function clockOverlay(workDir) {
  const height = CELL.height * (BLANK + 1);
  await sharp({
    create: { width: CELL.width, height, channels: 3, background: '#170f2e' },
  })
    .composite(await Promise.all(GLYPHS.map(glyphLayer)))
    .toFile(path.join(workDir, 'digits.png'));

  const labels = name => CELLS.map((_, i) => `[${name}${i}]`).join('');
  const filters = [
    '[picture]',
    `[1]loop=-1:1,split=${CELLS.length}${labels('strip')}`,
    ...CELLS.map(
      (glyph, i) =>
        `[strip${i}]crop=iw:${CELL.height}:0:'oh*${glyph}'[cell${i}]`,
    ),
    `${labels('cell')}hstack=${CELLS.length}[clock]`,
    '[picture][clock]overlay=(W-w)/2:28',
  ];
  return {
    input: options('-framerate 1 -i digits.png'),
    filters: filters.join(';'),
  };
}
