import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {
  describeEmptyBlock,
  describeOverlap,
} from '../../contract/channelBlocks';
import {
  groupsOf,
  kindsPlayedBy,
  mixesOnAir,
  namesWhatPlays,
} from '../../contract/channelRules';
import { NO_BLOCKS, NO_FILLER, NO_MATCHES } from '../../contract/channels';
import { asListed, slotsPlaying } from './channelSlots';
import { sees } from './picks';
import { findProgress } from './present';

// The fake tells what a channel's rules match, but it shuffles nothing and keeps no clock.

export const namesIn = item =>
  [...item.people.map(person => person.name), item.artist].filter(Boolean);

const overlaps = (wanted, values) =>
  wanted.length === 0 || wanted.some(one => values.includes(one));

function isChosen(state, rules, item) {
  const listedIds = state.playlists
    .filter(({ id }) => rules.playlistIds.includes(id))
    .flatMap(playlist => playlist.itemIds);
  const ids = [...rules.seriesIds, ...rules.itemIds, ...listedIds];
  return (
    [item.id, item.seriesId, item.albumId].some(id => ids.includes(id)) ||
    rules.collections.includes(item.collection) ||
    rules.folders.some(
      ({ sourceId, path }) =>
        sourceId === item.sourceId && (item.folder ?? '').startsWith(path),
    )
  );
}

function matches(state, rules, item) {
  const hasSeen = id => Boolean(findProgress(state, id, item.id)?.finished);
  return (
    (!namesWhatPlays(rules) || isChosen(state, rules, item)) &&
    kindsPlayedBy(rules).includes(item.kind) &&
    overlaps(rules.genres, item.genres) &&
    overlaps(rules.moods, item.moods) &&
    overlaps(rules.people, namesIn(item)) &&
    rules.seenBy.every(hasSeen) &&
    !rules.unseenBy.some(hasSeen) &&
    (rules.yearFrom === null || item.year >= rules.yearFrom) &&
    (rules.yearTo === null || (item.year ?? Infinity) <= rules.yearTo)
  );
}

const itemsOf = (state, { without, maxAge }, groups) =>
  state.items.filter(
    item =>
      groups.some(rules => matches(state, rules, item)) &&
      !without.some(rules => matches(state, rules, item)) &&
      sees({ ageLimit: maxAge }, item),
  );

const poolOf = (state, channel, mix) =>
  mixesOnAir(channel).includes(mix)
    ? itemsOf(state, channel, groupsOf(mix))
    : [];

const fillerOf = (state, channel) =>
  channel.filler ? itemsOf(state, channel, [channel.filler]) : [];

export const programmesOf = (state, channel) =>
  uniq(mixesOnAir(channel).flatMap(mix => poolOf(state, channel, mix)));

/** The reason why a channel can't be saved, or null. */
export function problemWith(state, channel) {
  const mixes = mixesOnAir(channel);
  const overlap = describeOverlap(channel.blocks);
  if (overlap || mixes.length === 0) {
    return overlap ?? NO_BLOCKS;
  }
  if (channel.isParked) {
    return null;
  }
  const empty = mixes.find(mix => poolOf(state, channel, mix).length === 0);
  if (empty) {
    return empty === channel ? NO_MATCHES : describeEmptyBlock(empty);
  }
  const lacksFiller = channel.filler && fillerOf(state, channel).length === 0;
  return lacksFiller ? NO_FILLER : null;
}

function wouldCeilingHelp(profile, items) {
  const { ageLimit } = profile;
  const left = items.filter(item => sees({ ageLimit }, item));
  return left.length > 0 && left.every(item => sees(profile, item));
}

const hiddenFrom = (state, items) =>
  state.profiles.flatMap(profile => {
    const item = items.find(one => !sees(profile, one));
    if (!item) {
      return [];
    }
    return {
      profileId: profile.id,
      name: profile.name,
      because: item.seriesTitle ?? item.title,
      ...(wouldCeilingHelp(profile, items) && {
        helpfulMaxAge: profile.ageLimit,
      }),
    };
  });

export function previewOf(state, channel, { problem, now }) {
  const describe = (items, limit) => ({
    itemCount: items.length,
    durationSec: sumBy(items, 'durationSec'),
    slots: problem
      ? []
      : slotsPlaying(items, now).slice(0, limit).map(asListed),
  });
  const programmes = programmesOf(state, channel);
  const filler = fillerOf(state, channel);
  return {
    problem,
    ...describe(programmes, 5),
    blocks: channel.blocks.map(block =>
      describe(poolOf(state, channel, block), 3),
    ),
    fillerCount: filler.length,
    tooLongCount: 0,
    hiddenFrom: hiddenFrom(state, [...programmes, ...filler]),
  };
}
