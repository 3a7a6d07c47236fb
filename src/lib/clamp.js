export const clamp = (value, lowest, highest) =>
  Math.max(lowest, Math.min(value, highest));
