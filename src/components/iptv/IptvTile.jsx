import { joinFacts } from '../../../contract/wording/formatText';
import { NO_LISTING, nowAndNext } from '../../live/listings';
import { Tile } from '../items/Tile';

export function IptvTile({ channel, nowMs, width, onPress }) {
  const { slot } = nowAndNext(channel.slots, nowMs);
  return (
    <Tile
      item={{ ...channel, caption: slot && `now ${slot.title}` }}
      width={width}
      name={joinFacts(channel.number, channel.name)}
      caption={slot?.title ?? NO_LISTING}
      onPress={onPress}
    />
  );
}
