import { z } from 'zod';
import { folderInSource, id, moment, pageQuery, typedName } from './fields';

export const NO_MATCHES = 'No items match these rules';

/** With less than this left of a slot, a viewer joins the next. */
export const JOIN_NEXT_UNDER_MS = 5000;

const FILE_KINDS = ['movie', 'episode', 'track', 'homevideo'];

/** What a channel can play. A rule may name the other kinds, and matches none. */
export const CHANNEL_KINDS = [...FILE_KINDS, 'youtube', 'podcastEpisode'];
const OTHER_KINDS = ['photo', 'rawClip'];

/** Subscriptions need the internet, so they play only where a rule names them. */
export function kindsPlayedBy({ kinds, seriesIds, itemIds }) {
  if (kinds.length > 0) {
    return kinds;
  }
  return seriesIds.length + itemIds.length > 0 ? CHANNEL_KINDS : FILE_KINDS;
}

const MAX_CHOICES = 2000;
const YEAR_HINT = 'Enter a year, such as 1994.';

const listOf = choice =>
  z
    .array(choice)
    .max(MAX_CHOICES, `Choose at most ${MAX_CHOICES} of each.`)
    .nullish()
    .transform(list => list ?? []);

const year = z
  .int(YEAR_HINT)
  .min(0, YEAR_HINT)
  .max(9999, YEAR_HINT)
  .nullable()
  .default(null);

const folder = z.object({ sourceId: id, path: folderInSource });

/** Series, folders and items (albums too) add up. The other rules narrow that. */
const channelRules = z.object({
  kinds: listOf(z.enum([...CHANNEL_KINDS, ...OTHER_KINDS])),
  genres: listOf(z.string().trim().max(200)),
  seriesIds: listOf(id),
  folders: listOf(folder),
  itemIds: listOf(id),
  yearFrom: year,
  yearTo: year,
});

export const channelPlan = z.object({
  rules: channelRules.prefault({}),
  order: z.enum(['shuffle', 'sequential']).default('shuffle'),
});

export const channelFields = channelPlan.extend({ name: typedName(80) });

export const airingQuery = z.object({ from: moment }).partial();
export const guideWindow = z.object({ from: moment, to: moment }).partial();
export const guideQuery = pageQuery.extend(guideWindow.shape);

export const choicesQuery = z.object({
  rule: z.enum(['genres', 'seriesIds', 'folders', 'itemIds']),
  q: z.string().trim().max(200).default(''),
});
