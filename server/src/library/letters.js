function letterOf(initial) {
  if (initial < 'a') {
    return '#';
  }
  return initial <= 'z' ? initial.toUpperCase() : '…';
}

/**
 * The scrubber's stops, `[{ letter, count, offset, initial }]`, from the counts
 * of each initial in order. Digits share "#", and other scripts share "…".
 */
export function lettersOf(initials) {
  const letters = [];
  let offset = 0;
  for (const { initial, count } of initials) {
    const letter = letterOf(initial);
    if (letters.at(-1)?.letter !== letter) {
      letters.push({ letter, count: 0, offset, initial });
    }
    letters.at(-1).count += count;
    offset += count;
  }
  return letters;
}
