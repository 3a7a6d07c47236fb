import { z } from 'zod';
import { id } from './fields';

/** The symbols of a channel's logo, by their names in Lucide, with what each is called. */
export const LOGO_SYMBOLS = {
  tv: 'Television',
  popcorn: 'Popcorn',
  clapperboard: 'Clapperboard',
  film: 'Film strip',
  drama: 'Theatre masks',
  laugh: 'Laughing face',
  heart: 'Heart',
  ghost: 'Ghost',
  rocket: 'Rocket',
  swords: 'Swords',
  search: 'Magnifying glass',
  castle: 'Castle',
  cat: 'Cat',
  rabbit: 'Rabbit',
  baby: 'Baby',
  earth: 'Globe',
  'chef-hat': "Chef's hat",
  trophy: 'Trophy',
  music: 'Notes',
  guitar: 'Guitar',
  house: 'House',
  sun: 'Sun',
  'moon-star': 'Moon',
  'tree-pine': 'Pine tree',
};

/** A white symbol stands out on each of these, in every theme. */
export const LOGO_FILLS = {
  amber: '#9a5f12',
  brick: '#a63f2f',
  rose: '#a04465',
  plum: '#6f4585',
  indigo: '#414a8a',
  blue: '#2b6690',
  teal: '#1f6f69',
  green: '#476f37',
};

/** The app and the server draw a symbol alike. The shares are of the tile's width. */
export const SYMBOL_LOOK = {
  share: 0.58,
  cornerShare: 0.3,
  strokeWidth: 1.8,
  sheenOpacity: 0.2,
};

const LOGO_RULE =
  "A logo is one of the symbols on one of the colours, or an item's picture.";

/**
 * A symbol on a colour, a copy of an item's picture, or null for none. A channel
 * that has a picture gives `{ revision }`, and keeps it when that is sent back.
 */
export const logoChoice = z
  .union(
    [
      z.object({
        symbol: z.enum(Object.keys(LOGO_SYMBOLS), LOGO_RULE),
        color: z.enum(Object.keys(LOGO_FILLS), LOGO_RULE),
      }),
      z.object({ itemId: id }),
      z.object({ revision: z.string() }),
    ],
    LOGO_RULE,
  )
  .nullable();
