import { z } from 'zod';
import { id, moment, pageQuery, typedName } from './fields';
import { kindsWhere } from './kinds';

export const MAX_PLAYLIST_ENTRIES = 20_000;
export const MAX_PLAYLIST_NAME_LENGTH = 100;
export const MAX_LOOKUP_IDS = 500;

/** What can be an entry. An album or a series is added as its children. */
export const PLAYLIST_KINDS = kindsWhere(kind => kind.plays);

export const PLAYLIST_TOO_LONG = `A playlist holds up to ${MAX_PLAYLIST_ENTRIES.toLocaleString(
  'en-US',
)} items.`;

const name = typedName(MAX_PLAYLIST_NAME_LENGTH);
const itemId = id.toLowerCase();
const itemIds = z.array(itemId).max(MAX_PLAYLIST_ENTRIES, PLAYLIST_TOO_LONG);

export const playlistName = z.object({ name });

export const newPlaylist = z.object({ name, itemIds: itemIds.default([]) });

/** `updatedAt` is that of the playlist which the change was made to. */
export const playlistChange = z.object({
  name: name.optional(),
  itemIds: itemIds.optional(),
  updatedAt: moment.nullish(),
});

/** With an `itemId`, each playlist says whether it `hasItem`. */
export const playlistsQuery = pageQuery.extend({ itemId: id.optional() });

export const itemLookup = z.object({
  itemIds: z.array(itemId).max(MAX_LOOKUP_IDS),
});
