import { render } from './html.js';

const mounted = new Map();

/** Call after changing any state. lit-html touches only what differs. */
export function redraw() {
  mounted.forEach((draw, element) => render(draw(), element));
}

/** Keeps `element` filled with what `draw` gives. Returns a function that stops it. */
export function mount(element, draw) {
  mounted.set(element, draw);
  redraw();
  return () => mounted.delete(element);
}
