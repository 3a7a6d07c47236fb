/** The playing speeds, as `ChoiceSheet` takes them. */
export const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map(rate => ({
  value: rate,
  label: rate === 1 ? 'Normal' : `${rate}×`,
}));
