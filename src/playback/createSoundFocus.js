/** Lets one thing make sound at a time, so that video and music never overlap. */
export function createSoundFocus() {
  let silenceHolder = null;

  return {
    /** Call on starting to play. `silence` is called when something else does. */
    take(silence) {
      const silenceEarlier = silenceHolder;
      silenceHolder = silence;
      if (silenceEarlier !== silence) {
        silenceEarlier?.();
      }
    },

    release(silence) {
      if (silenceHolder === silence) {
        silenceHolder = null;
      }
    },
  };
}
