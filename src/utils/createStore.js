import { createEmitter } from './createEmitter';

/**
 * A value that any code can change and components can follow with `useStore`.
 * `set` takes the next value, or a function from the current value to the next.
 */
export function createStore(initial) {
  let value = initial;
  const { subscribe, emit } = createEmitter();

  return {
    get: () => value,
    set(change) {
      const next = typeof change === 'function' ? change(value) : change;
      if (!Object.is(next, value)) {
        value = next;
        emit(value);
      }
    },
    subscribe,
  };
}
