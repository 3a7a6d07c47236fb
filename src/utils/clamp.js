export function clamp(value, lowest, highest) {
  'worklet';
  return Math.max(lowest, Math.min(value, highest));
}
