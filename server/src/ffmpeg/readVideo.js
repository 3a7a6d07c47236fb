const HDR_BY_TRANSFER = { smpte2084: 'hdr10', 'arib-std-b67': 'hlg' };
const HDR_BY_DOLBY_FALLBACK = { 1: 'hdr10', 4: 'hlg', 6: 'hdr10' };
const INTERLACED_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const CODECS_THAT_MIX_FIELDS = ['mpeg2video', 'dvvideo', 'vc1'];
const MAX_BASE_RATE = 61;

/** "30000/1001" or "64:45" as a number, or null where it is unknown. */
function ratio(text = '') {
  const [above, below] = text.split(/[/:]/).map(Number);
  return above > 0 && below > 0 ? above / below : null;
}

const sideData = (stream, field) =>
  stream.side_data_list?.find(entry => field in entry);

const pixelShapeOf = stream => ratio(stream.sample_aspect_ratio) ?? 1;

function shownSize(stream, rotation) {
  const across = Math.round(stream.width * pixelShapeOf(stream));
  return rotation % 180 === 90
    ? { width: stream.height, height: across }
    : { width: across, height: stream.height };
}

/**
 * ffprobe's base rate is the steady rate behind a variable one. It is wrong where
 * it counts interlaced fields, or is only the unit of the file's timestamps.
 */
function readFrameRate(stream) {
  const base = ratio(stream.r_frame_rate);
  const average = ratio(stream.avg_frame_rate);
  const countsFields = Math.abs(base / average - 2) < 0.02;
  const isBaseUsable = base && base <= MAX_BASE_RATE && !countsFields;
  return isBaseUsable ? base : average ?? base;
}

/** Broadcasts and discs go between interlaced and progressive as they please. */
function readFields(stream, { format, frames = [] }) {
  const isInterlaced =
    INTERLACED_ORDERS.includes(stream.field_order) ||
    frames.some(frame => frame.interlaced_frame === 1);
  const mayMix =
    format.format_name === 'mpegts' ||
    CODECS_THAT_MIX_FIELDS.includes(stream.codec_name);
  return { isInterlaced, mayHaveFields: isInterlaced || mayMix };
}

function readRange(stream) {
  const dolby = sideData(stream, 'dv_profile');
  const fallback = dolby?.dv_bl_signal_compatibility_id;
  return {
    hdr:
      HDR_BY_TRANSFER[stream.color_transfer] ??
      HDR_BY_DOLBY_FALLBACK[fallback] ??
      null,
    primaries: stream.color_primaries ?? null,
    matrix: stream.color_space ?? null,
    dolbyVision: dolby
      ? {
          profile: dolby.dv_profile,
          level: dolby.dv_level,
          hasFallback: fallback !== 0,
        }
      : null,
  };
}

/**
 * ffprobe's video stream as `probe.video`. `width` and `height` are the size at
 * which it is shown, after rotation and pixel shape.
 */
export function readVideo(stream, report) {
  const degrees = sideData(stream, 'rotation')?.rotation ?? 0;
  const rotation = (Math.round(degrees) + 360) % 360;
  const pixelFormat = stream.pix_fmt ?? 'yuv420p';
  return {
    index: stream.index,
    codec: stream.codec_name ?? 'unknown',
    codecTag: stream.codec_tag_string,
    profile: stream.profile ?? null,
    level: stream.level,
    ...shownSize(stream, rotation),
    rotation,
    hasSquarePixels: Math.abs(pixelShapeOf(stream) - 1) < 0.01,
    pixelFormat,
    bitDepth: Number(pixelFormat.match(/p(\d+)[lb]e$/)?.[1] ?? 8),
    ...readFields(stream, report),
    frameRate: readFrameRate(stream),
    ...readRange(stream),
  };
}
