import { withHdrMarks } from '../../reading/pictures';
import { chooseItems } from './chooseItems';
import { withGuessedArtist, withoutGuess } from '../../details/guessedArtist';
import { mergeDetails } from './mergeDetails';

const hasParent = ({ item, parent }) => parent && item.kind !== 'extra';

const blankRowOf = item => ({
  id: item.id,
  stored: item.isNew ? null : item,
  artistIds: [],
  isArtistGuessed: false,
});

/**
 * The rows to write, as the files of one batch describe them in turn. An item that
 * has other files keeps what they said, and any other is described afresh.
 */
class Drafts {
  #byId = new Map();

  describe(item, fresh, { file, earlier }) {
    const draft = this.#byId.get(item.id);
    const known = draft ?? (item.hasOtherFiles && withoutGuess(item));
    const details = known
      ? mergeDetails(known, fresh, [file.path, earlier?.path])
      : fresh;
    const row = Object.assign(draft ?? blankRowOf(item), details);
    this.#byId.set(item.id, row);
    return row;
  }

  titleOf(item) {
    const known = this.#byId.get(item.id) ?? (item.hasOtherFiles ? item : null);
    return known?.origins.file.title;
  }

  get rows() {
    return [...this.#byId.values()];
  }
}

/** Tags spell an artist in many ways, and lists find tracks by one of them. */
function planArtists(readings, knownItems) {
  const drafts = new Drafts();
  const titleOfName = new Map();
  const idsOf = new Map(readings.map(reading => [reading, new Set()]));
  const credits = readings.flatMap(reading =>
    (reading.artists ?? []).map(details => ({ details, reading })),
  );
  chooseItems(credits, knownItems).forEach((item, n) => {
    const { details, reading } = credits[n];
    const { file, nfo } = details.origins;
    const title = drafts.titleOf(item) ?? file.title;
    const origins = { file: { ...file, title }, nfo };
    drafts.describe(item, { ...details, origins }, reading);
    titleOfName.set(file.title, title);
    idsOf.get(reading).add(item.id);
  });
  return {
    rows: drafts.rows,
    idsOf: reading => [...idsOf.get(reading)],
    respell: names => names.map(name => titleOfName.get(name) ?? name),
  };
}

/** The last phase guesses again, once all of the album's tracks are in. */
function guessArtist(album, track) {
  const { file, nfo } = album.origins;
  if (album.kind === 'album' && !file.artist && !nfo.artist) {
    Object.assign(album, withGuessedArtist(album, track.artists[0]));
    album.isArtistGuessed = true;
  }
}

function planParents(placed, knownItems, artists) {
  const drafts = new Drafts();
  const successorOf = new Map();
  const children = placed.filter(({ reading }) => hasParent(reading));
  const requests = children.map(({ reading, item }) => ({
    details: reading.parent,
    earlierId: item.parentId,
  }));
  chooseItems(requests, knownItems).forEach((parent, n) => {
    const { reading, item, row } = children[n];
    const names = artists.respell(reading.parent.artists);
    const details = { ...reading.parent, artists: names };
    const draft = drafts.describe(parent, details, reading);
    if (row.hdr) {
      draft.artwork = withHdrMarks(draft.artwork, reading.file);
    }
    row.parentId = parent.id;
    if (item.parentId && item.parentId !== parent.id) {
      successorOf.set(item.parentId, parent.id);
    }
  });
  const rowOfId = new Map(drafts.rows.map(row => [row.id, row]));
  for (const { row } of children) {
    const parent = rowOfId.get(row.parentId);
    guessArtist(parent, row);
    parent.addedAt ??= row.addedAt;
  }
  return { rows: drafts.rows, successorOf };
}

const titleIdOf = item => item?.parentId ?? item?.id;

/** The `id` of each file's movie or series, with the `formerId` of the one that it had. */
function planTitles(placed, knownItems) {
  const itemOfId = new Map(knownItems.map(item => [item.id, item]));
  return placed.map(({ reading, row }) => ({
    id: titleIdOf(row),
    formerId: titleIdOf(itemOfId.get(reading.earlier?.itemId ?? row.id)),
  }));
}

/**
 * Decides which item each reading is, and what the rows of those items, of
 * their series or albums, and of their artists now say. `placed` has each
 * reading with its known `item` and its new `row`. `groups` are the rows of the
 * series, albums and artists, and `successorOf` maps a former parent to the new one.
 */
export function planItems(readings, knownItems) {
  const drafts = new Drafts();
  const artists = planArtists(readings, knownItems);
  const requests = readings.map(({ item, file, earlier }) => ({
    details: item,
    earlierId: earlier?.itemId,
    isRenamed:
      earlier?.modifiedMs === file.modifiedMs && earlier.path !== file.path,
  }));
  const placed = chooseItems(requests, knownItems).map((item, n) => {
    const reading = readings[n];
    const row = drafts.describe(item, reading.item, reading);
    row.artists = artists.respell(row.artists);
    row.artistIds = reading.artistIds ?? artists.idsOf(reading);
    row.extraOf = row.kind === 'extra' ? reading.parent : null;
    // A probe sees HDR that a header does not state.
    if (item.hdr && reading.earlier?.revision === reading.revision) {
      row.hdr = true;
    }
    if (row.hdr) {
      row.artwork = withHdrMarks(row.artwork, reading.file);
    }
    return { reading, item, row };
  });
  const parents = planParents(placed, knownItems, artists);
  return {
    placed,
    groups: [...artists.rows, ...parents.rows],
    playables: drafts.rows,
    successorOf: parents.successorOf,
    titles: planTitles(placed, knownItems),
  };
}
