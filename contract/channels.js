import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import {
  allGroupsOf,
  LIST_RULES,
  PLAY_FROM_RULES,
  ruleGroup,
  someRules,
} from './channelRules';
import { id, moment, pageQuery, typedName } from './fields';
import { logoChoice } from './logos';

export const NO_MATCHES = 'No items match these rules';
export const NO_FILLER = 'No items match the rules for the filler.';
export const NO_BLOCKS =
  'A channel that plays only its blocks needs a block that plays something.';

/** If less than this is left of a slot, a viewer joins the next one. */
export const JOIN_NEXT_UNDER_MS = 5000;

export const MAX_GROUPS = 10;
export const MAX_BLOCKS = 50;
export const MAX_IN_A_ROW = 4;
export const MAX_CHANNEL_NUMBER = 9999;
export const START_MARKS = [15, 30, 60];
const MAX_SERIES = 200;
const MAX_CHOICES_IN_ALL = 10_000;

const NUMBER_HINT = `Enter a number from 1 to ${MAX_CHANNEL_NUMBER}.`;
const DAYS_HINT = 'Days go from 1, for Monday, to 7.';
const TIME_HINT = 'Give a time such as 07:30.';

const listOf = (element, max, what) =>
  z
    .array(element)
    .max(max, `There is room for ${max} ${what}.`)
    .nullable()
    .transform(list => list ?? []);

/** Newer engines also take an offset such as +01:00, which an older one could not read back. */
function isTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const name = typedName(80);
const order = z.enum(['shuffle', 'sequential']);
const groups = listOf(ruleGroup, MAX_GROUPS, 'groups of rules');

/** `startWithId` is an episode. It counts once, when it is chosen, and only in order. */
const seriesSettings = z.object({
  id,
  startWithId: id.nullable().default(null),
  inARow: z.int().min(1).max(MAX_IN_A_ROW).default(1),
});
const series = listOf(seriesSettings, MAX_SERIES, 'series with settings');

/** A block with `playsOne` hands back to the usual programme after its first item. */
export const blockFields = z.object({
  id: id.optional(),
  name: z.string().trim().max(80).default(''),
  days: z
    .array(z.int(DAYS_HINT).min(1, DAYS_HINT).max(7, DAYS_HINT))
    .min(1, 'Choose at least one day.')
    .transform(days => [...new Set(days)].sort()),
  from: z.string(TIME_HINT).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_HINT),
  to: z.string(TIME_HINT).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_HINT),
  isOffAir: z.boolean().default(false),
  playsOne: z.boolean().default(false),
  rules: ruleGroup.prefault({}),
  also: groups.prefault([]),
  order: order.default('shuffle'),
  series: series.prefault([]),
});

const OPTIONS = {
  also: groups,
  series,
  without: groups,
  maxAge: z.int().min(0).max(99).nullable(),
  timeZone: z
    .string()
    .refine(isTimeZone, 'Name a time zone, such as Europe/London.')
    .nullable(),
  blocks: listOf(blockFields, MAX_BLOCKS, 'blocks'),
  playsOnlyBlocks: z.boolean(),
  filler: ruleGroup.nullable(),
  startEveryMinutes: z
    .literal(START_MARKS, 'Programmes can start every 15, 30 or 60 minutes.')
    .nullable(),
  isParked: z.boolean(),
};

/** What a channel has beside its name, number, rules and order, unless it is given more. */
export const NO_OPTIONS = {
  also: [],
  series: [],
  without: [],
  maxAge: null,
  timeZone: null,
  blocks: [],
  playsOnlyBlocks: false,
  filler: null,
  startEveryMinutes: null,
  isParked: false,
};

export const OPTION_NAMES = Object.keys(NO_OPTIONS);

/**
 * What is left out stays as it is, even if that is a single rule of `rules`. The
 * same `seed` gives the same shuffle, so a preview can show what saving will give.
 */
export const channelChanges = z
  .object({
    name,
    number: z
      .int(NUMBER_HINT)
      .min(1, NUMBER_HINT)
      .max(MAX_CHANNEL_NUMBER, NUMBER_HINT)
      .nullable(),
    logo: logoChoice,
    order,
    rules: someRules,
    ...OPTIONS,
    seed: z.int32(),
  })
  .partial();

const wholeChannel = channelChanges.extend({
  rules: ruleGroup.prefault({}),
  order: order.default('shuffle'),
});
const withOptions = fields => ({ ...NO_OPTIONS, ...fields });

/** A whole channel. With no `number`, it keeps its own or takes the next one. */
export const channelFields = wholeChannel
  .extend({ name })
  .transform(withOptions);

/**
 * The same for the app's form, which leaves the time zone for the server to judge.
 * Phones know different names: an older Android refuses Europe/Kyiv.
 */
export const channelFormFields = wholeChannel
  .extend({ name, timeZone: z.string().nullable() })
  .transform(withOptions);

/** A channel to preview. With a `channelId`, it is an edit of that one. */
export const channelPlan = wholeChannel
  .extend({ name: z.string().trim().optional(), channelId: id.optional() })
  .transform(withOptions);

export const fieldsAfter = (channel, changes) => ({
  ...channel,
  ...changes,
  number: changes.number ?? channel.number,
  rules: { ...channel.rules, ...changes.rules },
});

export const usesClock = ({ blocks, startEveryMinutes }) =>
  blocks.length > 0 || startEveryMinutes !== null;

/** A sentence that says so if a channel's rules name too much, or else null. */
export function describeExcess(channel) {
  const count = sumBy(allGroupsOf(channel), rules =>
    sumBy(LIST_RULES, rule => rules[rule].length),
  );
  return count > MAX_CHOICES_IN_ALL
    ? `A channel's rules can hold ${MAX_CHOICES_IN_ALL} choices in all.`
    : null;
}

export const describeTakenNumber = ({ number, name: holder }) =>
  `Channel ${number} is ${holder}. Choose another number.`;

export const airingQuery = z.object({ from: moment }).partial();
export const guideWindow = z.object({ from: moment, to: moment }).partial();
export const guideQuery = pageQuery.extend(guideWindow.shape);

/** `profiles` are for `seenBy` and `unseenBy`, and `episodes` for where a series starts. */
export const choicesQuery = z
  .object({
    rule: z.enum([
      ...PLAY_FROM_RULES,
      'genres',
      'moods',
      'people',
      'profiles',
      'episodes',
    ]),
    q: z.string().trim().max(200).default(''),
    seriesId: id.optional(),
  })
  .refine(({ rule, seriesId }) => rule !== 'episodes' || seriesId, {
    path: ['seriesId'],
    error: 'Name the series whose episodes to list.',
  });
