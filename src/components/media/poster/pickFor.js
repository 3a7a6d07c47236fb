/** One of `choices`, and always the same one for a title. */
export function pickFor(title, choices) {
  const sum = [...(title ?? '')].reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return choices[sum % choices.length];
}
