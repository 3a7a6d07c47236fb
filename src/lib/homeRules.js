const FEATURE_ROW_IDS = ['recommended', 'recent', 'rediscover'];

export function greetingAt(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/**
 * The `{ item, reason }` that Home leads with: the best suggestion that has a
 * picture, else the best one at all. Undefined when there is none.
 */
export function pickFeature(rows) {
  const suggestions = FEATURE_ROW_IDS.flatMap(id => {
    const row = rows.find(candidate => candidate.id === id);
    return (
      row?.items.map(item => ({ item, reason: item.reason ?? row.title })) ?? []
    );
  });
  return suggestions.find(({ item }) => item.artworkUrl) ?? suggestions[0];
}

export function isHomeEmpty({ rows }) {
  return rows.every(row => row.items.length === 0);
}
