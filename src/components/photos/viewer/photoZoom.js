import { clamp } from '../../../utils/clamp';

// The worklets here also run on the UI thread, where they can call only other
// worklets, and only those that stand above them.

export const MAX_SCALE = 4;
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

const FLICK_SPEED = 400;
const GLIDE_SEC = 0.12;
const BARELY_ZOOMED = 1.1;

/** The size at which a photo just fits a frame. */
export function fitInside({ width, height }, frame) {
  if (!width || !height) {
    return frame;
  }
  const ratio = Math.min(frame.width / width, frame.height / height);
  return { width: width * ratio, height: height * ratio };
}

/** Moves a zoomed `picture` no further than until its edge meets the frame's. */
export function keepInFrame({ scale, x, y }, { picture, frame }) {
  'worklet';
  const slackX = Math.max(0, picture.width * scale - frame.width) / 2;
  const slackY = Math.max(0, picture.height * scale - frame.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** Zooms to `wanted`, holding still what lies under a `point` of the frame. */
export function zoomAbout(zoom, wanted, point, sizes) {
  'worklet';
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  const fromCentreX = point.x - sizes.frame.width / 2;
  const fromCentreY = point.y - sizes.frame.height / 2;
  const x = fromCentreX - (fromCentreX - zoom.x) * growth;
  const y = fromCentreY - (fromCentreY - zoom.y) * growth;
  return keepInFrame({ scale, x, y }, sizes);
}

/** Where a zoom comes to rest once the fingers lift, at these speeds. */
export function zoomAtRest(
  { scale, x, y },
  { velocityX = 0, velocityY = 0 },
  sizes,
) {
  'worklet';
  const glided = {
    scale: scale < BARELY_ZOOMED ? 1 : scale,
    x: x + velocityX * GLIDE_SEC,
    y: y + velocityY * GLIDE_SEC,
  };
  return keepInFrame(glided, sizes);
}

/** Where a swipe that began on `page` and was let go at `position` comes to rest. */
export function pageAfterSwipe({ page, position, velocityX, total }) {
  'worklet';
  const flickedTo = velocityX < 0 ? Math.ceil(position) : Math.floor(position);
  const wanted =
    Math.abs(velocityX) > FLICK_SPEED ? flickedTo : Math.round(position);
  return clamp(wanted, Math.max(0, page - 1), Math.min(total - 1, page + 1));
}
