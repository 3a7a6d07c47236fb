import { createStore } from '../utils/createStore';

/**
 * How often `pauseTaps` has been called during this pause. It is 0 while taps
 * are let through.
 */
export const tapPauseStore = createStore(0);

/**
 * Call when a tap changes what lies under the finger, as by closing a sheet.
 * The second half of a double tap then reaches nothing.
 */
export const pauseTaps = () => tapPauseStore.set(count => count + 1);

export const resumeTaps = () => tapPauseStore.set(0);
