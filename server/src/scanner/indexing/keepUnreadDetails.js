import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { AGE_UNTIL_READ, strictestRating } from '../../reading/ageRatings';
import { keyOf } from './chooseItems';
import { isFilled } from './mergeDetails';

// `known` is an item's row, and `told` is what a partial reading says of that item.

const lacksNfo = ({ minAge }) => minAge === AGE_UNTIL_READ;

const neverHadNfo = known =>
  lacksNfo(known) && !known.description && !known.ageRating;

/** Each field from the account that comes first, unless it is blank there. */
function combine(known, told, { isKnownFirst }) {
  const [first, second] = isKnownFirst ? [known, told] : [told, known];
  return {
    ...mapValues(told, (_, field) =>
      isFilled(first[field]) ? first[field] : second[field],
    ),
    ...pick(told, ['kind', 'matchKey', 'folder', 'artwork']),
  };
}

/** An NFO file that may have changed since it was read may be stricter by now. */
function ratingOf(known, told, { isSameNfo }) {
  if (lacksNfo(told)) {
    const minAge = isSameNfo ? known.minAge : told.minAge;
    return { ageRating: known.ageRating, minAge };
  }
  // Only an episode's tags can be stricter than its NFO file.
  const isSettled = told.ageRating && told.kind !== 'episode';
  return strictestRating(isSettled || lacksNfo(known) ? [told] : [told, known]);
}

/** The pictures that came out of media files stay, and follow this file's move. */
function artworkOf(known, told, { file, earlier }) {
  const inner = pickBy(known.artwork, ({ from }) => from !== 'file');
  const follow = picture =>
    picture.path === earlier?.path ? { ...picture, path: file.path } : picture;
  return { ...mapValues(inner, follow), ...told.artwork };
}

function keep(known, told, reading, { isKnownFirst = false } = {}) {
  const { fingerprint, lastSeen } = reading.file;
  // A change to a series' NFO file would have had all of its episodes read again.
  const isSameNfo =
    lastSeen?.fingerprint === fingerprint ||
    (known.kind === 'series' && known.isHeld);
  return {
    ...combine(known, told, {
      isKnownFirst: lacksNfo(told) ? !neverHadNfo(known) : isKnownFirst,
    }),
    ...(known.isArtistGuessed && pick(told, ['artist', 'artists'])),
    ...ratingOf(known, told, { isSameNfo }),
    artwork: artworkOf(known, told, reading),
  };
}

/** A track's tags say which track it is, on which album and by whom. */
function keepTrack(reading, item, parent) {
  const asKnown = (known, told) => ({
    ...keep(known, told, reading, { isKnownFirst: true }),
    matchKey: known.matchKey,
  });
  const album = parent && asKnown(parent, reading.parent ?? parent);
  return {
    item: asKnown(item, reading.item),
    parent: parent?.isArtistGuessed
      ? { ...album, artist: null, artists: [] }
      : album,
    artists: [],
    artistIds: item.artistIds,
  };
}

/** A name overrules the header that was read before only once it has changed. */
function keepOthers(reading, item, parent, { wasRead }) {
  const standsAsRead = wasRead && !reading.file.sidecars.nfos?.length;
  const isKnownFirst = standsAsRead && item.matchKey === reading.item.matchKey;
  return {
    item: {
      ...(item
        ? keep(item, reading.item, reading, { isKnownFirst })
        : reading.item),
      ...(standsAsRead && item.takenAt && pick(item, ['takenAt', 'year'])),
    },
    parent:
      parent && reading.parent
        ? keep(parent, reading.parent, reading)
        : reading.parent,
  };
}

function complete(reading, item, { named, former }) {
  const { lastSeen } = reading.file;
  // A series that none of its episodes holds any more has only been renamed.
  const parent = named ?? (former?.isHeld ? null : former);
  const wasRead = Boolean(
    item && lastSeen && (lastSeen.durationSec ?? item.width),
  );
  return {
    ...reading,
    ...(wasRead && item.kind === 'track'
      ? keepTrack(reading, item, former)
      : keepOthers(reading, item, parent, { wasRead })),
    version: {
      ...reading.version,
      durationSec: reading.version.durationSec ?? lastSeen?.durationSec,
    },
    headerFormat: reading.headerFormat ?? lastSeen?.headerFormat,
  };
}

/**
 * A reading `isPartial` where its file or a sidecar could not be opened. This fills
 * in what they said when they last could be.
 */
export function keepUnreadDetails(readings, knownItems) {
  const byId = keyBy(knownItems, 'id');
  const byKey = keyBy(knownItems, keyOf);
  return readings.map(reading => {
    if (!reading.isPartial) {
      return reading;
    }
    const item = byId[reading.earlier?.itemId] ?? byKey[keyOf(reading.item)];
    const named = reading.parent && byKey[keyOf(reading.parent)];
    return complete(reading, item, { named, former: byId[item?.parentId] });
  });
}
