const isGroup = value => value?.constructor === Object;

/**
 * The fields of `after` that differ from `before`. Of a group of fields it gives
 * those that differ, and a list counts as one value.
 */
export function changesBetween(before, after) {
  const changes = {};
  for (const [name, value] of Object.entries(after)) {
    if (JSON.stringify(value) !== JSON.stringify(before?.[name])) {
      changes[name] = isGroup(value)
        ? changesBetween(before?.[name], value)
        : value;
    }
  }
  return changes;
}
