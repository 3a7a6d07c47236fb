// Built from lookup tables, since many builds of ffmpeg lack the zscale filter.
// In these expressions light is 1 at 100 nits, the white of an ordinary screen.

/** ffmpeg expressions for the light that the signal in `ld(0)` stands for. */
const LIGHT = {
  // SMPTE ST 2084
  hdr10:
    'st(0,pow(ld(0),1/78.84375));100*pow(max(ld(0)-0.8359375,0)/(18.8515625-18.6875*ld(0)),6.2773946)',
  // ITU-R BT.2100, on a screen of 1,000 nits
  hlg: '10*pow(if(lt(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12),1.2)',
};

// Light under a curve's knee stays as it is, and all above is squeezed into the
// room that is left, so that no highlight is cut off.
const SCREEN = { knee: 0.3, ceiling: 1 };
// Squeezing light before its primaries change would turn blue to purple. Until
// then it is only packed into 16 bits, by a curve that spares all but highlights.
const PACKED = { knee: 2.5, ceiling: 4 };

/** The light in `ld(1)` on a curve, as a share of its ceiling. */
function squeeze({ knee, ceiling }) {
  const room = ceiling - knee;
  const above = `${ceiling}-${room ** 2}/(ld(1)-${knee}+${room})`;
  return `if(lt(ld(1),${knee}),ld(1),${above})/${ceiling}`;
}

/** The light that `squeeze` turned into the share in `ld(0)`. */
function unsqueeze({ knee, ceiling }) {
  const room = ceiling - knee;
  const above = `${room ** 2}/(${ceiling}-ld(0))+${knee}-${room}`;
  return `st(0,${ceiling}*ld(0));if(lt(ld(0),${knee}),ld(0),${above})`;
}

// ITU-R BT.2407
const BT2020_TO_BT709 = [
  'rr=1.6605:rg=-0.5876:rb=-0.0728',
  'gr=-0.1246:gg=1.1329:gb=-0.0083',
  'br=-0.0182:bg=-0.1006:bb=1.1187',
].join(':');

const eachChannel = formula =>
  `lutrgb=r='${formula}':g='${formula}':b='${formula}'`;

/** Filters from HDR ('hdr10' or 'hlg') to BT.709. They follow a `scale`. */
export const toneMap = hdr => [
  'format=gbrp16le',
  eachChannel(
    `st(0,val/maxval);st(1,(${LIGHT[hdr]}));maxval*${squeeze(PACKED)}`,
  ),
  `colorchannelmixer=${BT2020_TO_BT709}`,
  eachChannel(
    `st(0,clipval/(maxval+1));st(1,(${unsqueeze(PACKED)}));` +
      `maxval*pow(${squeeze(SCREEN)},1/2.4)`,
  ),
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
];
