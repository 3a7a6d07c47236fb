import { aboutKind } from '../../contract/kinds';

/** The picture of an item that suits a shape: a movie's backdrop serves as its still. */
export function pictureUrlOf(item, shape) {
  const needsBackdrop =
    shape === 'still' && aboutKind(item.kind).shape !== 'still';
  return (needsBackdrop && item.backdropUrl) || item.artworkUrl;
}
