import { clamp } from '../../utils/clamp';

/** A fraction as a whole percentage from 0 to 100; 0 when it is unknown. */
export function toPercent(fraction) {
  return Math.round(clamp(fraction || 0, 0, 1) * 100);
}

/** Makes a progress mark speak its `label` and value, or hides one without a label. */
export function progressProps(label, percent) {
  if (!label) {
    return { 'aria-hidden': true };
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
