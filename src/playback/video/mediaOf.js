import { formatEpisode, joinFacts } from '../../../contract/wording/formatText';
import { pictureUrlOf } from '../../lib/itemPicture';

/** The line that goes with a playing item's title: "Night Ferry · S2 E4". */
export const originOf = item =>
  joinFacts(item.seriesTitle, formatEpisode(item));

/** A stream as the video view and a Cast display take it. */
export const mediaOf = ({ item, stream }, addressOf, startSec) => ({
  url: addressOf(stream.url),
  isHls: stream.url.endsWith('.m3u8'),
  startSec,
  title: item.title,
  subtitle: originOf(item),
  artworkUrl: addressOf(pictureUrlOf(item, 'still')),
});
