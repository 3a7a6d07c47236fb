import range from 'lodash/range';
import {
  describeTakenNumber,
  MAX_CHANNEL_NUMBER,
} from '../../../contract/channels';
import { NoSuchChannelException } from './noSuchChannel';

// A channel's place among all the server's `channels`.

const MAX_CHANNELS = 200;
const NO_ROOM = `A server has room for ${MAX_CHANNELS} channels. Delete one first.`;

export function requireAmong(channels, id) {
  const channel = channels.find(one => one.id === id);
  if (!channel) {
    throw new NoSuchChannelException();
  }
  return channel;
}

/** Why there is no place for a channel, which has no `id` if it is new, or else null. */
export function problemWithPlace({ id, number }, channels) {
  const others = channels.filter(other => other.id !== id);
  if (others.length >= MAX_CHANNELS) {
    return NO_ROOM;
  }
  const holder = others.find(other => other.number === number);
  return holder ? describeTakenNumber(holder) : null;
}

/** The number after the highest or, if there is none, the lowest that is free. */
export function nextNumberAfter(channels) {
  const numbers = channels.map(channel => channel.number);
  const highest = Math.max(0, ...numbers);
  return highest < MAX_CHANNEL_NUMBER
    ? highest + 1
    : range(1, MAX_CHANNEL_NUMBER).find(number => !numbers.includes(number));
}
