/** Lets one thing make sound at a time, so that video and music never overlap. */
export function createSoundFocus() {
  let pauseHolder = null;

  return {
    /** Call this as sound starts. `pause` is called when other sound starts. */
    take(pause) {
      const pausePrevious = pauseHolder;
      pauseHolder = pause;
      if (pausePrevious !== pause) {
        pausePrevious?.();
      }
    },

    release(pause) {
      if (pauseHolder === pause) {
        pauseHolder = null;
      }
    },
  };
}
