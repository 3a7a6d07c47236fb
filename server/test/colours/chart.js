import assert from 'node:assert/strict';
import path from 'node:path';
import inRange from 'lodash/inRange';
import sharp from 'sharp';
import { hevc } from '../streaming/support/sources';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';

export const PQ = 'smpte2084';
export const HLG = 'arib-std-b67';

// As an ordinary screen shows them. The chart has a column for each.
const COLOURS = {
  orange: [255, 140, 40],
  red: [230, 45, 45],
  sky: [110, 170, 250],
  skin: [235, 180, 150],
  white: [255, 255, 255],
};
// It has a row for each of these whites: in shade, on paper and in the sun.
const NITS = [40, 203, 1000];
const PATCH_PX = 64;
const COLUMNS = Object.keys(COLOURS).length;
const WIDTH = COLUMNS * PATCH_PX;
const HEIGHT = NITS.length * PATCH_PX;

const PATCHES = NITS.flatMap(nits =>
  Object.entries(COLOURS).map(([name, colour]) => ({ name, colour, nits })),
);

const FROM_BT709 = {
  bt2020: [
    [0.6274, 0.3293, 0.0433],
    [0.0691, 0.9195, 0.0114],
    [0.0164, 0.088, 0.8956],
  ],
  smpte432: [
    [0.8225, 0.1775, 0],
    [0.0332, 0.9668, 0],
    [0.0171, 0.0724, 0.9105],
  ],
};
const BT2020_LUMINANCE = [0.2627, 0.678, 0.0593];

const weigh = (weights, rgb) =>
  rgb.reduce((sum, level, n) => sum + level * weights[n], 0);

/** From red, green and blue in nits to a signal, as ITU-R BT.2100 says. */
const SIGNAL = {
  [PQ]: rgb =>
    rgb
      .map(nits => (nits / 10_000) ** 0.1593018)
      .map(y => ((0.8359375 + 18.8515625 * y) / (1 + 18.6875 * y)) ** 78.84375),
  [HLG]: rgb => {
    const gain = (weigh(BT2020_LUMINANCE, rgb) / 1000) ** (0.2 / 1.2);
    return rgb
      .map(nits => nits / 1000 / gain)
      .map(e =>
        e <= 1 / 12
          ? Math.sqrt(3 * e)
          : 0.17883277 * Math.log(12 * e - 0.28466892) + 0.55991073,
      );
  },
};

function pixelsOf(transfer, primaries) {
  const signals = PATCHES.map(({ colour, nits }) => {
    const light = colour.map(level => nits * (level / 255) ** 2.4);
    return SIGNAL[transfer](
      FROM_BT709[primaries].map(row => weigh(row, light)),
    );
  });
  return Uint16Array.from({ length: 3 * WIDTH * HEIGHT }, (_, at) => {
    const column = Math.floor(at / 3 / PATCH_PX) % COLUMNS;
    const row = Math.floor(at / 3 / WIDTH / PATCH_PX);
    return 0xffff * Math.min(1, signals[row * COLUMNS + column][at % 3]);
  });
}

const encoderFor = file =>
  file.endsWith('.avif')
    ? '-frames:v 1 -c:v libaom-av1 -cpu-used 8 -crf 10'
    : `-t 2 ${hevc(10)} -crf 10`;

/** Makes the chart in HDR: an AVIF photo, or else two seconds of video. */
export const hdrChart =
  (transfer, { primaries = 'bt2020', matrix = 'bt2020nc' } = {}) =>
  async file => {
    const raw = path.join(scratchFolder(), 'chart');
    await writeFile(raw, pixelsOf(transfer, primaries));
    return makeMedia(
      file,
      `-f rawvideo -pix_fmt rgb48le -s ${WIDTH}x${HEIGHT} -r 10 -stream_loop -1`,
      ['-i', raw],
      `-vf scale=out_color_matrix=${matrix},format=yuv420p10le,setparams=color_primaries=${primaries}:color_trc=${transfer}:colorspace=${matrix}`,
      `-color_primaries ${primaries} -color_trc ${transfer} -colorspace ${matrix}`,
      encoderFor(file),
    );
  };

/** The first frame of a video, as a PNG's path. */
export const frameOf = video =>
  makeMedia(path.join(scratchFolder(), 'a.png'), ['-i', video], '-frames:v 1');

function hsvOf([red, green, blue]) {
  const value = Math.max(red, green, blue);
  const angle = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  return {
    hue: (angle * 180) / Math.PI,
    saturation: 1 - Math.min(red, green, blue) / value,
    value,
  };
}

/** Each patch with the colour that is `shown`, where the chart lies at a picture's top left. */
async function patchesIn(picture) {
  const { data, info } = await sharp(picture)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return PATCHES.map((patch, n) => {
    const x = PATCH_PX * ((n % COLUMNS) + 0.5);
    const y = PATCH_PX * (Math.floor(n / COLUMNS) + 0.5);
    const at = info.channels * (y * info.width + x);
    return { ...patch, shown: [...data.subarray(at, at + 3)] };
  });
}

// Shade keeps its light, and paper leaves room above it for the sun.
const SHOWN_WHITE = { 40: 130, 203: 215, 1000: 250 };
// ffmpeg's quick way with HLG deepens its colours a little.
const MOST_DEEPENING = { [PQ]: 0.06, [HLG]: 0.22 };

function isTrue({ name, colour, nits, shown }, transfer) {
  const [meant, got] = [colour, shown].map(hsvOf);
  if (name === 'white') {
    return got.saturation < 0.03 && Math.abs(got.value - SHOWN_WHITE[nits]) < 9;
  }
  const deepening = got.saturation - meant.saturation;
  return (
    Math.abs(got.hue - meant.hue) < 7 &&
    inRange(deepening, -0.06, MOST_DEEPENING[transfer])
  );
}

/** Checks the hue, the saturation and the brightness in a picture of the chart. */
export async function assertTrueColours(picture, transfer) {
  const wrong = (await patchesIn(picture))
    .filter(patch => !isTrue(patch, transfer))
    .map(({ name, nits, shown }) => `${name} at ${nits} nits is ${shown}`);
  assert.deepEqual(wrong, []);
}
