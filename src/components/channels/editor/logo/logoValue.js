import { LOGO_FILLS } from '../../../../../contract/logos';

const COLORS = Object.keys(LOGO_FILLS);

/** The form's value for an item's picture. The server is sent only its `itemId`. */
export const logoOfItem = ({ id, artworkUrl }) => ({
  itemId: id,
  url: artworkUrl,
});

/** The channel as it will look once it is saved with the form's `logo`. */
export const withLogo = (channel, logo) => ({
  ...channel,
  logo,
  logoUrl: logo && (logo.url ?? channel.logoUrl),
});

/** The colour that symbols are first offered in. It differs from channel to channel. */
export const firstColorOf = ({ name }, logo) =>
  logo?.color ?? COLORS[name.length % COLORS.length];
