import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { channelPlan } from '../../../../contract/channels';

export const NEW_CHANNEL = {
  name: '',
  number: null,
  logo: null,
  ...channelPlan.parse({}),
};

/** The form's values, which are all of a channel that can be changed. */
export const formValuesOf = channel => ({
  ...NEW_CHANNEL,
  ...pick(channel, Object.keys(NEW_CHANNEL)),
});

/** The server takes single rules of `rules`, but the filler and the logo only whole. */
export const withWholeParts = (changes, values) =>
  mapValues(changes, (change, name) =>
    ['filler', 'logo'].includes(name) ? values[name] : change,
  );

/** The number in a field for digits, or null if it is empty. */
export function numberTyped(text) {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export const randomSeed = () => Math.floor(Math.random() * 2 ** 31);
