/** Looks up text tags by any of their names in MP4, Matroska and AVI. */
export function tagReader(rawTags) {
  const byName = new Map(
    Object.entries(rawTags)
      .filter(([, value]) => typeof value === 'string')
      .map(([name, value]) => [name.toLowerCase(), value]),
  );
  return (...names) => names.map(name => byName.get(name)).find(Boolean);
}
