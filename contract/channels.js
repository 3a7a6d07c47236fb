import { z } from 'zod';
import { folderInSource, id, moment, pageQuery, typedName } from './fields';
import { kindsWhere } from './kinds';

export const NO_MATCHES = 'No items match these rules';

/** If less than this is left of a slot, a viewer joins the next one. */
export const JOIN_NEXT_UNDER_MS = 5000;

export const CHANNEL_KINDS = kindsWhere(kind => kind.playsInChannels);
const FILE_KINDS = kindsWhere(kind => kind.playsInChannels && kind.hasFiles);

// A rule may also name photos or RAW clips, and then matches none.
const RULE_KINDS = kindsWhere(kind => kind.playsInChannels || kind.isShot);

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
    .nullable()
    .transform(list => list ?? []);

const year = z.int(YEAR_HINT).min(0, YEAR_HINT).max(9999, YEAR_HINT).nullable();

const folder = z.object({ sourceId: id, path: folderInSource });

/**
 * A channel plays everything in the chosen series, folders and items. The other
 * rules filter that.
 */
const someRules = z
  .object({
    kinds: listOf(z.enum(RULE_KINDS)),
    genres: listOf(z.string().trim().max(200)),
    seriesIds: listOf(id),
    folders: listOf(folder),
    itemIds: listOf(id),
    yearFrom: year,
    yearTo: year,
  })
  .partial();

const MATCHING_ALL = {
  kinds: [],
  genres: [],
  seriesIds: [],
  folders: [],
  itemIds: [],
  yearFrom: null,
  yearTo: null,
};

const name = typedName(80);
const order = z.enum(['shuffle', 'sequential']);

export const channelPlan = z.object({
  rules: someRules
    .transform(rules => ({ ...MATCHING_ALL, ...rules }))
    .prefault({}),
  order: order.default('shuffle'),
});

export const channelFields = channelPlan.extend({ name });

/** A field or a rule that is left out stays as it is. */
export const channelChanges = z
  .object({ name, order, rules: someRules })
  .partial();

export const fieldsAfter = (channel, changes) => ({
  name: changes.name ?? channel.name,
  order: changes.order ?? channel.order,
  rules: { ...channel.rules, ...changes.rules },
});

export const airingQuery = z.object({ from: moment }).partial();
export const guideWindow = z.object({ from: moment, to: moment }).partial();
export const guideQuery = pageQuery.extend(guideWindow.shape);

export const choicesQuery = z.object({
  rule: z.enum(['genres', 'seriesIds', 'folders', 'itemIds']),
  q: z.string().trim().max(200).default(''),
});
