import { PixelRatio } from 'react-native';
import { ARTWORK_WIDTHS_PX } from '../../contract/artwork';
import { useDownloads } from './useDownloads';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Where to fetch a picture that is drawn `width` points wide; null without a `url`. */
export function useArtworkAddress(url, width) {
  const { client } = useServices();
  // The server's address differs at home and away, so follow the session.
  useSession();
  const keptUrl = useDownloads(downloads => downloads.pictureUrlOf(url));
  if (!url) {
    return null;
  }
  if (keptUrl) {
    return keptUrl;
  }
  const address = client.addressOf(url);
  const isFromServer = address !== url;
  if (!isFromServer) {
    return address;
  }
  const drawnPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const widthPx =
    ARTWORK_WIDTHS_PX.find(step => step >= drawnPx) ??
    Math.max(...ARTWORK_WIDTHS_PX);
  return `${address}${address.includes('?') ? '&' : '?'}width=${widthPx}`;
}
