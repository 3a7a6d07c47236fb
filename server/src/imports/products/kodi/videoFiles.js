import groupBy from 'lodash/groupBy';
import { addressOf } from './addresses';
import { timeOf } from './values';

const RESUME_BOOKMARK = 1;
const FIRST_WITH_VERSIONS = 128;

/**
 * Every file that Kodi has listed or played, by its id. Each has its `address` and
 * `addedAt`, and the fields of a viewing.
 */
export function readFiles(db) {
  const rows = db.all(`
    select f.idFile, p.strPath as folder, f.strFilename as fileName, f.playCount,
      f.lastPlayed, f.dateAdded, resume.positionSec
    from files f join path p using (idPath) left join (
      select idFile, min(timeInSeconds) as positionSec
      from bookmark where type = ${RESUME_BOOKMARK} group by idFile
    ) resume using (idFile)`);
  return new Map(
    rows.map(row => [
      row.idFile,
      {
        address: addressOf(row),
        addedAt: timeOf(row.dateAdded),
        isWatched: row.playCount > 0,
        positionSec: row.positionSec,
        playedAt: timeOf(row.lastPlayed),
      },
    ]),
  );
}

/**
 * A function that gives the ids of the files with a film's other versions. Its extras
 * are in the same table, and Kodi 22 renumbered the two types, so the type of the
 * film's own file tells which are versions.
 */
export function readOtherVersions(db, version) {
  if (version < FIRST_WITH_VERSIONS) {
    return () => [];
  }
  const rows = db.all(`
    select 'movie/' || m.idMovie as row, other.idFile
    from videoversion other
    join movie m on m.idMovie = other.idMedia and other.media_type = 'movie'
    join videoversion own on own.idFile = m.idFile
    where other.itemType = own.itemType and other.idFile <> own.idFile`);
  const versionsOf = groupBy(rows, 'row');
  return row => versionsOf[row]?.map(({ idFile }) => idFile) ?? [];
}
