// Kodi's video tables number their columns, each table in its own way. These queries
// give them names. An item's `row` is how Kodi's other tables refer to it.

const scoreAt = column => `
  (select rating from rating where rating_id = cast(${column} as integer)) as score`;

export const MOVIES = `
  select 'movie/' || idMovie as row, idFile, c00 as title, c16 as originalTitle,
    c10 as sortAs, premiered, coalesce(nullif(c01, ''), c02) as plot, c14 as genres,
    c18 as studios, c12 as ageRating, strSet as collection, ${scoreAt('c05')}
  from movie left join sets using (idSet)`;

export const MUSIC_VIDEOS = `
  select 'musicvideo/' || idMVideo as row, idFile, c00 as title, premiered,
    c08 as plot, c11 as genres, c06 as studios
  from musicvideo`;

export const SERIES = `
  select 'tvshow/' || idShow as row, idShow, c00 as title, c09 as originalTitle,
    c15 as sortAs, c05 as premiered, c01 as plot, c08 as genres, c14 as studios,
    c13 as ageRating, ${scoreAt('c04')}, home.folder, home.dateAdded
  from tvshow left join (
    select idShow, min(strPath) as folder, min(dateAdded) as dateAdded
    from tvshowlinkpath join path using (idPath) group by idShow
  ) home using (idShow)`;

export const EPISODES = `
  select 'episode/' || idEpisode as row, idFile, idShow, idSeason, c00 as title,
    c14 as originalTitle, c05 as premiered, c01 as plot, ${scoreAt('c03')},
    cast(c12 as integer) as season, cast(c13 as integer) as episode
  from episode order by idShow, season, episode`;
