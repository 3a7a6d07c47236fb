const GROUP_SIZE = 50;
const SPLIT_FROM_COUNT = 75;

function nameOfSeason(season) {
  if (season === 0) {
    return 'Specials';
  }
  return season ? `Season ${season}` : 'Episodes';
}

function groupsOfSeason(season, episodes) {
  const name = nameOfSeason(season);
  if (episodes.length < SPLIT_FROM_COUNT) {
    return [{ value: name, label: name, season, episodes }];
  }
  const numberAt = place => episodes[place].episode ?? place + 1;
  const groups = [];
  for (let start = 0; start < episodes.length; start += GROUP_SIZE) {
    const end = Math.min(start + GROUP_SIZE, episodes.length);
    groups.push({
      value: `${name} from ${start}`,
      label: `${name} · ${numberAt(start)}–${numberAt(end - 1)}`,
      season,
      episodes: episodes.slice(start, end),
    });
  }
  return groups;
}

/**
 * A series' ordered episodes as `[{ value, label, season, episodes }]`, one for
 * each chip. A very long season is cut into runs, and the specials come last.
 */
export function groupEpisodes(episodes) {
  const seasons = [...new Set(episodes.map(episode => episode.season))];
  return [
    ...seasons.filter(season => season !== 0),
    ...seasons.filter(season => season === 0),
  ].flatMap(season =>
    groupsOfSeason(
      season,
      episodes.filter(episode => episode.season === season),
    ),
  );
}

/** The group that was chosen, or else the one with the episode to play next. */
export function shownGroup(groups, chosenValue, nextId) {
  return (
    groups.find(group => group.value === chosenValue) ??
    groups.find(group =>
      group.episodes.some(episode => episode.id === nextId),
    ) ??
    groups[0]
  );
}
