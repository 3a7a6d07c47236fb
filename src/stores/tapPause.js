import { createStore } from '../utils/createStore';

/** How many pauses have been asked for since the app last took taps. */
export const tapPauseStore = createStore(0);

/**
 * Call when a tap changes what lies under the finger, as by closing a sheet.
 * The second half of a double tap then reaches nothing.
 */
export const pauseTaps = () => tapPauseStore.set(count => count + 1);

export const resumeTaps = () => tapPauseStore.set(0);
