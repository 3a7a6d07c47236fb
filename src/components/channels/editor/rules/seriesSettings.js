import isEqual from 'lodash/isEqual';

const usualSettings = id => ({ id, startWithId: null, inARow: 1 });

export const settingsOf = (series, id) =>
  series.find(settings => settings.id === id) ?? usualSettings(id);

/** A mix's `series` with changes to one of them. Only unusual settings are listed. */
export function withSettings(series, id, changes) {
  const changed = { ...settingsOf(series, id), ...changes };
  const others = series.filter(settings => settings.id !== id);
  return isEqual(changed, usualSettings(id)) ? others : [...others, changed];
}
