import { MATCHING_ALL } from '../../../../../contract/channelRules';
import { usesClock } from '../../../../../contract/channels';
import { phoneTimeZone } from '../../../../utils/phoneTimeZone';

export const NEW_BLOCK = {
  name: '',
  days: [],
  from: '18:00',
  to: '20:00',
  isOffAir: false,
  playsOne: false,
  rules: MATCHING_ALL,
  also: [],
  order: 'shuffle',
  series: [],
};

/** The blocks with `block` in the place `at`, which may be just past the end. */
export const withBlockAt = (blocks, at, block) => [
  ...blocks.slice(0, at),
  block,
  ...blocks.slice(at + 1),
];

/** A channel's changed fields once a block goes. Without blocks, the usual mix plays again. */
export function withoutBlockAt(channel, at) {
  const blocks = channel.blocks.filter((_, place) => place !== at);
  const playsOnlyBlocks = channel.playsOnlyBlocks && blocks.length > 0;
  return { blocks, playsOnlyBlocks };
}

/** Changes that give a channel its first clock also give it the phone's time zone. */
export function withTimeZone(channel, changes) {
  const getsClock =
    !usesClock(channel) && usesClock({ ...channel, ...changes });
  return getsClock
    ? { timeZone: channel.timeZone ?? phoneTimeZone(), ...changes }
    : changes;
}

/** The rules for bumpers from these folders, or null if there are none. */
export const fillerFrom = (folders, filler) =>
  folders.length > 0 ? { ...(filler ?? MATCHING_ALL), folders } : null;
