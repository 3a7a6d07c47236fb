import { PRORES_RAW } from './formats';

const PRORES_BY_TAG = {
  apco: '422 Proxy',
  apcs: '422 LT',
  apcn: '422',
  apch: '422 HQ',
  ap4h: '4444',
  ap4x: '4444 XQ',
  aprn: 'RAW',
  aprh: 'RAW HQ',
};
const PLAIN_NAMES = { h264: 'H.264', hevc: 'HEVC', mpeg2video: 'MPEG-2' };

function proResOf({ codec_tag_string: tag }) {
  const codec = `ProRes ${PRORES_BY_TAG[tag] ?? ''}`.trim();
  return {
    format: codec.startsWith(PRORES_RAW) ? PRORES_RAW : 'ProRes',
    codec,
  };
}

function dnxOf({ profile = '' }) {
  const format = profile.startsWith('DNXHR') ? 'DNxHR' : 'DNxHD';
  return { format, codec: [format, ...profile.split(' ').slice(1)].join(' ') };
}

/** An MXF picture that ffmpeg has no name for is its maker's sensor data. */
function makersRawOf(company) {
  if (/^ARRI/i.test(company)) {
    return { format: 'ARRIRAW' };
  }
  return /^Sony/i.test(company) ? { format: 'Sony RAW' } : {};
}

function plainOf({ codec_name: name }, { company, brand }) {
  const codec = PLAIN_NAMES[name] ?? name.toUpperCase();
  if (brand === 'XAVC' || (name === 'h264' && /^Sony/i.test(company))) {
    return { format: 'XAVC', codec: `XAVC (${codec})` };
  }
  if (name === 'h264' && /^Canon/i.test(company)) {
    return { format: 'XF-AVC', codec: `XF-AVC (${codec})` };
  }
  return { format: codec };
}

/**
 * `{ format, codec? }` as a film-maker names the picture among ffprobe's streams,
 * given the file's `{ company, brand }`. Empty where there is no picture.
 */
export function codecOf(streams, maker) {
  const stream =
    streams.find(each => each.codec_type === 'video') ??
    streams.find(each => !each.codec_name);
  if (!stream) {
    return {};
  }
  const { codec_name: name, codec_tag_string: tag } = stream;
  if (name === 'prores' || tag in PRORES_BY_TAG) {
    return proResOf(stream);
  }
  if (name === 'dnxhd') {
    return dnxOf(stream);
  }
  return name ? plainOf(stream, maker) : makersRawOf(maker.company);
}
