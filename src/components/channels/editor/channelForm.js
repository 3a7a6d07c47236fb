import { channelPlan } from '../../../../contract/channels';

/** The form's values, which are the whole channel. What it lacks is as in a new one. */
export const formValuesOf = channel => ({
  name: '',
  number: null,
  ...channelPlan.parse(channel),
});

/** The server takes single rules of `rules`, but the filler's only as a whole. */
export const withWholeFiller = (changes, { filler }) =>
  'filler' in changes ? { ...changes, filler } : changes;

/** The number in a field for digits, or null if it is empty. */
export function numberTyped(text) {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export const randomSeed = () => Math.floor(Math.random() * 2 ** 31);
