import { z } from 'zod';
import { channelFields, channelPlan } from '../../../../contract/channels';

export const NEW_CHANNEL = {
  ...channelPlan.parse({}),
  name: '',
  names: {},
};

/** A channel as the editor's fields hold it: flat, with its years as text. */
export const formValuesOf = ({ name, order, rules }) => ({
  name,
  order,
  ...rules,
  yearFrom: `${rules.yearFrom ?? ''}`,
  yearTo: `${rules.yearTo ?? ''}`,
});

const yearOf = text => (text === '' ? null : Number(text));

export const channelOf = ({ name, order, yearFrom, yearTo, ...rules }) => ({
  name,
  order,
  rules: { ...rules, yearFrom: yearOf(yearFrom), yearTo: yearOf(yearTo) },
});

export const channelFormSchema = z.preprocess(channelOf, channelFields);

/** Tells the choices of a rule apart: genres, ids or folders. */
export const choiceKeyOf = choice =>
  choice.sourceId ? `${choice.sourceId}/${choice.path}` : choice;

export const isAmong = (choices, choice) =>
  choices.map(choiceKeyOf).includes(choiceKeyOf(choice));

export const toggled = (choices, choice) =>
  isAmong(choices, choice)
    ? choices.filter(other => choiceKeyOf(other) !== choiceKeyOf(choice))
    : [...choices, choice];

/** What to call the choices in a saved channel's rules, by their keys. */
export const labelsOf = ({ names, rules }) =>
  new Map([
    ...Object.entries(names),
    ...rules.genres.map(genre => [genre, genre]),
    ...rules.folders.map(folder => [
      choiceKeyOf(folder),
      [names[folder.sourceId], folder.path].filter(Boolean).join('/'),
    ]),
  ]);

export function describeYears({ yearFrom, yearTo }) {
  if (yearFrom) {
    return yearTo ? `${yearFrom} to ${yearTo}` : `From ${yearFrom}`;
  }
  return yearTo ? `Up to ${yearTo}` : 'Any';
}
