/** Tells the choices of a rule apart: names, ids or folders. */
export const choiceKeyOf = choice =>
  choice.sourceId ? `${choice.sourceId}/${choice.path}` : choice;

export const isAmong = (choices, choice) =>
  choices.map(choiceKeyOf).includes(choiceKeyOf(choice));

export const toggled = (choices, choice) =>
  isAmong(choices, choice)
    ? choices.filter(other => choiceKeyOf(other) !== choiceKeyOf(choice))
    : [...choices, choice];

export function moved(choices, from, to) {
  const others = choices.filter((_, at) => at !== from);
  return [...others.slice(0, to), choices[from], ...others.slice(to)];
}
