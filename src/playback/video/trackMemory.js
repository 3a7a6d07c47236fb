const VALUE_NAME = 'trackChoices';
const MAX_REMEMBERED = 200;

const keyOf = item => item.seriesId ?? item.id;
const readAll = profileValues => profileValues.get()[VALUE_NAME] ?? [];

/** The open profile's `{ audio, subtitle }` for an item, or for its series. */
export function recallTracks(profileValues, item) {
  const isForItem = entry => entry.key === keyOf(item);
  return readAll(profileValues).find(isForItem)?.choices ?? {};
}

export function rememberTracks(profileValues, item, choices) {
  const key = keyOf(item);
  const others = readAll(profileValues).filter(entry => entry.key !== key);
  profileValues.set(
    VALUE_NAME,
    [{ key, choices }, ...others].slice(0, MAX_REMEMBERED),
  );
}
