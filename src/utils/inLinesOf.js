/** A list cut into the lines of a grid. */
export const inLinesOf = (columns, items) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, line) =>
    items.slice(line * columns, (line + 1) * columns),
  );
