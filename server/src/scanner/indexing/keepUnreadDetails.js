import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { AGE_UNTIL_READ } from '../../reading/ageRatings';
import { statedDetails } from '../../reading/statedDetails';
import { keyOf } from './chooseItems';
import { withGuessedArtist, withoutGuess } from '../../details/guessedArtist';
import { combine } from './mergeDetails';

// `known` is an item's row, and `fresh` is what a partial reading says of that item.

const isUnread = nfo => nfo.minAge === AGE_UNTIL_READ;

function nfoOf(known, fresh, { isSameNfo, isKnownFirst }) {
  const [before, now] = [known.origins.nfo, fresh.origins.nfo];
  if (isUnread(now)) {
    // An NFO file that may have changed since it was read may be stricter by now.
    const minAge = isSameNfo ? before.minAge : AGE_UNTIL_READ;
    return statedDetails({
      ...now,
      ...before,
      ageRating: before.ageRating,
      minAge,
    });
  }
  if (!isEmpty(now) || isUnread(before)) {
    return now;
  }
  // No NFO file said anything this time, so the earlier details stay, except for
  // those that a new name states.
  return isKnownFirst ? before : omit(before, Object.keys(fresh.origins.file));
}

/** The pictures that came out of media files stay, and follow this file's move. */
function artworkOf(known, fresh, { file, earlier }) {
  const inner = pickBy(known.artwork, ({ from }) => from !== 'file');
  const follow = picture =>
    picture.path === earlier?.path ? { ...picture, path: file.path } : picture;
  return { ...mapValues(inner, follow), ...fresh.artwork };
}

function keep(known, fresh, reading, { isKnownFirst = false } = {}) {
  const { fingerprint, lastSeen } = reading.file;
  // A change to a series' NFO file would have had all of its episodes read again.
  const isSameNfo =
    lastSeen?.fingerprint === fingerprint ||
    (known.kind === 'series' && known.hasOtherFiles);
  const kept = combine(withoutGuess(known), fresh, { isKnownFirst });
  const nfo = nfoOf(known, fresh, { isSameNfo, isKnownFirst });
  return {
    ...kept,
    ...pick(fresh, ['kind', 'folder']),
    origins: { ...kept.origins, nfo },
    artwork: artworkOf(known, fresh, reading),
  };
}

/** A track's tags say which track it is, on which album and by whom. */
function keepTrack(reading, item, parent) {
  const asKnown = (known, fresh) => ({
    ...keep(known, fresh, reading, { isKnownFirst: true }),
    matchKey: known.matchKey,
  });
  const album = parent && asKnown(parent, reading.parent ?? parent);
  return {
    item: asKnown(item, reading.item),
    parent: parent?.isArtistGuessed ? withGuessedArtist(album, null) : album,
    artists: [],
    artistIds: item.artistIds,
  };
}

/** What was read from the file earlier wins over its name, unless it was renamed. */
function keepItem(reading, known, { wasRead }) {
  const { item: fresh, file } = reading;
  const isKnownFirst = wasRead && known.matchKey === fresh.matchKey;
  const item = keep(known, fresh, reading, { isKnownFirst });
  // A date comes from the NFO file where there is one, and else from the header.
  const isDateUnread = file.sidecars.nfos?.length
    ? isUnread(fresh.origins.nfo)
    : wasRead;
  const dated = isDateUnread ? known : fresh;
  if (dated.takenAt) {
    item.takenAt = dated.takenAt;
    Object.assign(item.origins.file, pick(dated.origins.file, 'year'));
  }
  return item;
}

function keepOthers(reading, item, parent, { wasRead }) {
  return {
    item: item ? keepItem(reading, item, { wasRead }) : reading.item,
    parent:
      parent && reading.parent
        ? keep(parent, reading.parent, reading)
        : reading.parent,
  };
}

function complete(reading, item, { named, former }) {
  const { lastSeen } = reading.file;
  // If no episode stays in the former series, that series has only been renamed.
  const parent = named ?? (former?.hasOtherFiles ? null : former);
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
 * A reading is partial where its file or a sidecar could not be opened. This fills
 * in what they said when they were last read.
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
