import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';
import { imdbIdsIn } from '../../../../../contract/catalogue';
import { nameOf } from '../../../core/paths';
import { readTitle } from '../../../reading/names/titles';
import { distinctNames, isSameName } from '../../../reading/text';
import { namedIdsOf } from '../../matching/databaseIds';

/** A folder may hold several films, so its id counts only if it has this one's name. */
function ownFolderNameOf({ folder, origins: { file } }) {
  const name = nameOf(folder ?? '');
  const { title, year } = readTitle(name);
  return isSameName(title, file.title) && year === (file.year ?? null)
    ? name
    : '';
}

/** The ids of the surest place that has any: the names, the NFO file, or an import. */
function statedIdsOf(item) {
  const paths = item.versions.map(version => version.path);
  const places = [
    [
      ...namedIdsOf({ ...item, paths }),
      ...paths.map(path => nameOf(path)),
      ownFolderNameOf(item),
      // A series that has no folder is named by its episodes' files.
      item.matchKey?.match(/\|imdb-\w+$/)?.[0],
    ],
    item.origins.nfo.databaseIds,
    item.origins.import.databaseIds,
  ];
  const idsOfPlaces = places.map((texts = []) => imdbIdsIn(texts.join(' ')));
  return idsOfPlaces.find(ids => ids.length > 0) ?? [];
}

/** Each is `{ titles, year }`: as the owner has corrected them, and then as they were. */
function namingsOf({ edits, origins }) {
  const described = [origins.nfo, origins.import, origins.file];
  const titles = distinctNames(
    described.flatMap(each => [each.title, each.originalTitle]),
  );
  const [year = null] = compact(described.map(each => each.year));
  const corrected = {
    titles: edits.title ? [edits.title] : titles,
    year: 'year' in edits ? edits.year : year,
  };
  return uniqWith([corrected, { titles, year }], isEqual);
}

/**
 * What a film or series is matched by: `{ kind, ids, namings, versions, episodes }`.
 * What the catalogue gave it earlier is left out, or a wrong match would confirm itself.
 */
export function cluesOf(item) {
  const { kind, versions, episodes } = item;
  return {
    kind,
    ids: uniq(statedIdsOf(item)),
    namings: namingsOf(item),
    versions: versions.map(({ path, label, durationSec }) => ({
      name: `${nameOf(path)} ${label ?? ''}`,
      durationSec,
    })),
    episodes,
  };
}
