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

// Shadows and mid-tones stay as they are. Light above the knee is squeezed into
// the room that is left, so that no highlight is cut off.
const KNEE = 0.3;
const ROLL_OFF = `if(lt(ld(1),${KNEE}),ld(1),1-${(1 - KNEE) ** 2}/(ld(1)+${
  1 - 2 * KNEE
}))`;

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
  eachChannel(`st(0,val/maxval);st(1,(${LIGHT[hdr]}));maxval*${ROLL_OFF}`),
  `colorchannelmixer=${BT2020_TO_BT709}`,
  eachChannel('maxval*pow(val/maxval,1/2.4)'),
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
];
