// The brightness of white paper in ITU-R BT.2408. Light below is in multiples of it.
const WHITE_NITS = 203;

/**
 * For each kind of HDR: ffmpeg's name for its transfer, its brightest light, and
 * an expression for the share of that light that the signal in `ld(0)` stands for.
 */
const RANGES = {
  // SMPTE ST 2084
  hdr10: {
    transfer: 'smpte2084',
    peak: 10_000 / WHITE_NITS,
    light:
      'st(0,pow(ld(0),1/78.84375));pow(max(ld(0)-0.8359375,0)/(18.8515625-18.6875*ld(0)),6.2773946)',
  },
  // ITU-R BT.2100, on a screen of 1,000 nits
  hlg: {
    transfer: 'arib-std-b67',
    peak: 1000 / WHITE_NITS,
    light:
      'pow(if(lt(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12),1.2)',
  },
};

/** How light in each set of primaries, by ffmpeg's name, is mixed into BT.709. */
const MIXES = {
  // ITU-R BT.2407
  bt2020: [
    'rr=1.6605:rg=-0.5876:rb=-0.0728',
    'gr=-0.1246:gg=1.1329:gb=-0.0083',
    'br=-0.0182:bg=-0.1006:bb=1.1187',
  ],
  // Display P3
  smpte432: [
    'rr=1.2249:rg=-0.2249',
    'gr=-0.0421:gg=1.0421',
    'br=-0.0196:bg=-0.0786:bb=1.0982',
  ],
  bt709: ['rr=1', 'gg=1', 'bb=1'],
};

/**
 * ffmpeg dims a pixel's three channels by one factor, so its hue holds. This
 * curve leaves shadows and faces as they are, and cuts off no highlight.
 */
const compressHighlights = ({ peak }) => `tonemap=mobius:desat=0:peak=${peak}`;

const byZscale = range => [
  `zscale=transfer=linear:primaries=bt709:npl=${WHITE_NITS}`,
  'format=gbrpf32le',
  compressHighlights(range),
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

function eachChannel(formula) {
  const options = [...'rgb'].map(c => `${c}='st(0,${c}(X,Y));${formula}'`);
  return `geq=interpolation=nearest:${options.join(':')}`;
}

/** Formulas are slow, so they fill one lookup table, which then maps every frame. */
function byTable(range, primaries) {
  const table = [
    'haldclutsrc=level=6',
    'trim=end_frame=1',
    // Frames that are dated before the table go unmapped, and a seek gives some below 0.
    'setpts=-1e6/TB',
    'format=rgb48le',
    'format=gbrpf32le',
    eachChannel(`${range.peak}*(${range.light})`),
    `colorchannelmixer=${MIXES[primaries].join(':')}`,
    compressHighlights(range),
    eachChannel('pow(clip(ld(0),0,1),1/2.4)'),
  ];
  return [
    // In a planar format, haldclut mixes up the channels.
    `format=rgb48le[hdr];${table.join(',')}[table];[hdr][table]haldclut`,
    'scale=out_color_matrix=bt709:out_range=tv',
  ];
}

/**
 * Filters from a picture in `hdr`, 'hdr10' or 'hlg', to BT.709 in the pixel
 * `format`. Many builds of ffmpeg lack zscale, and they give the same colours.
 */
export function toneMap({ hdr, primaries: stated }, { format, hasZscale }) {
  const range = RANGES[hdr];
  const primaries = stated in MIXES ? stated : 'bt2020';
  return [
    `setparams=color_primaries=${primaries}:color_trc=${range.transfer}`,
    ...(hasZscale ? byZscale(range) : byTable(range, primaries)),
    `format=${format}`,
    'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
  ];
}
