import { laterFrame } from './clipNames';

/** For frames that state no rate. */
export const DEFAULT_FRAME_RATE = 24;

/** How far in a clip's still is taken: past the slate. */
export const STILL_SHARE = 0.3;

const MAX_HELD_FRAMES = 48;

export const withRole = (companions, role) =>
  companions.filter(companion => companion.role === role);

/**
 * The file to show at each frame of a sequence. Where the camera dropped frames,
 * the one before them is held, so that the sound stays in step.
 */
export const framePathsOf = companions =>
  withRole(companions, 'frames').flatMap(
    ({ path, firstNo, count }, at, runs) => {
      const dropped = runs[at + 1]?.firstNo - (firstNo + count);
      const held = dropped > 0 && dropped <= MAX_HELD_FRAMES ? dropped : 0;
      return Array.from({ length: count + held }, (_, n) =>
        laterFrame(path, Math.min(n, count - 1)),
      );
    },
  );
