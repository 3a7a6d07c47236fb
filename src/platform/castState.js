/** What `cast.current()` gives before anyone has asked to cast. */
export const NOT_CASTING = {
  displays: [],
  connection: 'none',
  displayName: null,
  playback: 'idle',
  positionSec: 0,
};

/** What every Cast display plays. A sender can't ask one for more detail. */
export const DISPLAY_CAPABILITIES = {
  containers: ['mp4'],
  video: [{ codec: 'h264', maxBitDepth: 8, maxHeight: 1080 }],
  audio: ['aac', 'mp3'],
  hdr: [],
};
