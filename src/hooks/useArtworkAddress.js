import { PixelRatio } from 'react-native';
import { useServices } from './useServices';
import { useSession } from './useSession';

// A few fixed widths let tiles of nearly one size share a cached picture.
const WIDTHS_PX = [160, 240, 360, 480, 780, 1280, 1920];

/** Where to fetch a picture that is drawn `width` points wide; null without a `url`. */
export function useArtworkAddress(url, width) {
  const { client } = useServices();
  // The server's address differs at home and away, so follow the session.
  useSession();
  if (!url) {
    return null;
  }
  const address = client.addressOf(url);
  const isFromServer = address !== url;
  if (!isFromServer) {
    return address;
  }
  const drawnPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const widthPx =
    WIDTHS_PX.find(step => step >= drawnPx) ?? Math.max(...WIDTHS_PX);
  return `${address}${address.includes('?') ? '&' : '?'}width=${widthPx}`;
}
