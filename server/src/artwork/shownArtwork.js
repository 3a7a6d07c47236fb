import pickBy from 'lodash/pickBy';

/**
 * An item's pictures by role. An import's picture wins over a frame or a cover
 * inside the file. A picture file beside the media wins over that, and the owner's
 * choice over all.
 */
export const shownArtwork = ({ artwork, importedArtwork, chosenArtwork }) => ({
  ...artwork,
  ...pickBy(importedArtwork, (_, role) => artwork[role]?.from !== 'file'),
  ...chosenArtwork,
});
