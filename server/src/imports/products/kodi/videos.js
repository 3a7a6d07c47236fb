import compact from 'lodash/compact';
import min from 'lodash/min';
import omit from 'lodash/omit';
import { withoutMarkup } from '../../../reading/nfo/markup';
import { yearIn } from '../../../reading/text';
import { fileKeyOf } from './addresses';
import { readArt } from './pictures';
import { namesIn, timeOf } from './values';
import { readFiles, readOtherVersions } from './videoFiles';
import { readDatabaseIds, readPeople } from './videoLinks';
import { EPISODES, MOVIES, MUSIC_VIDEOS, SERIES } from './videos.sql';

const detailsOf = (video, tables) => ({
  row: video.row,
  title: video.title,
  originalTitle: video.originalTitle,
  sortAs: video.sortAs,
  year: yearIn(video.premiered),
  description: withoutMarkup(video.plot),
  genres: namesIn(video.genres),
  studios: namesIn(video.studios),
  collections: compact([video.collection]),
  ageRating: video.ageRating,
  score: video.score,
  pictures: tables.picturesOf(video.row),
});

function filesOf({ row, idFile }, tables) {
  const ids = [idFile, ...tables.otherVersionsOf(row)];
  const files = compact(ids.map(id => tables.files.get(id)));
  return {
    key: fileKeyOf(files[0].address),
    addresses: files.map(file => file.address),
    addedAt: min(files.map(file => file.addedAt)),
  };
}

const movieOf = (video, tables) => ({
  kind: 'movie',
  ...detailsOf(video, tables),
  ...filesOf(video, tables),
});

const seriesOf = (video, tables) => ({
  kind: 'series',
  ...detailsOf(video, tables),
  key: fileKeyOf(video.folder ?? `${video.row} ${video.title}`),
  addedAt: timeOf(video.dateAdded),
});

function episodeOf(video, series, tables) {
  const { season, episode, idSeason } = video;
  const details = detailsOf(video, tables);
  const files = filesOf(video, tables);
  const { primary: seasonPoster } = tables.picturesOf(`season/${idSeason}`);
  return {
    kind: 'episode',
    ...details,
    ...files,
    key: `${files.key} ${season}x${episode}`,
    parentKey: series?.key,
    season,
    episode,
    pictures: { ...details.pictures, season: seasonPoster },
  };
}

/** `{ items, plays }` of a video database. A music video counts as a film. */
export function readVideos(db, version, cachedPicture, options) {
  const { earlierKeys, isPreview } = options;
  const picturesOf = readArt(db, cachedPicture);
  const tables = {
    files: readFiles(db),
    otherVersionsOf: readOtherVersions(db, version),
    picturesOf,
  };
  const withFiles = query =>
    db.all(query).filter(({ idFile }) => tables.files.has(idFile));
  const series = new Map(
    db.all(SERIES).map(video => [video.idShow, seriesOf(video, tables)]),
  );
  const items = [
    ...[MOVIES, MUSIC_VIDEOS]
      .flatMap(withFiles)
      .map(video => movieOf(video, tables)),
    ...series.values(),
    ...withFiles(EPISODES).map(video =>
      episodeOf(video, series.get(video.idShow), tables),
    ),
  ];
  // Casts are most of a database, and only the first profile's copy of one is used.
  const newRows = items
    .filter(item => !earlierKeys.has(item.key))
    .map(item => item.row);
  const databaseIdsOf = readDatabaseIds(db, newRows);
  const peopleOf = readPeople(db, isPreview ? [] : newRows, picturesOf);
  return {
    items: items.map(item => ({
      ...item,
      databaseIds: databaseIdsOf(item.row),
      people: peopleOf(item.row),
    })),
    plays: [...tables.files.values()]
      .filter(file => file.isWatched || file.positionSec > 0)
      .map(file => omit(file, 'addedAt')),
  };
}
