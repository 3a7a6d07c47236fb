import { z } from 'zod';
import { id, pageQuery, typedName } from './fields';

export const SUBSCRIPTION_TYPES = ['podcast', 'radio', 'iptv', 'youtube'];

const MAX_OPML_CHARS = 900_000;

/** How a refusal begins when its cause is the guide, and not the playlist. */
export const GUIDE_REFUSED = "The guide can't be used.";

const address = rule =>
  z.string(rule).trim().min(1, rule).max(4000, 'That address is too long.');

const optional = schema =>
  z.preprocess(
    value => (value?.trim?.() === '' ? null : value),
    schema.nullish(),
  );

export const newSubscription = z.object({
  type: z.enum(
    SUBSCRIPTION_TYPES,
    `Say what to subscribe to: ${SUBSCRIPTION_TYPES.join(', ')}.`,
  ),
  sourceUrl: address('Enter an address.'),
  guideUrl: optional(address("Enter the guide's address.")),
  /** For a source that does not say what it is called. */
  title: optional(typedName(100)),
});

export const podcastDirectory = z.object({
  url: address("Enter the directory's address."),
});

export const directoryListing = z.object({
  feedUrl: address("Enter the feed's address."),
});

const SEARCH_RULE = 'Enter a name or a subject.';

export const directoryQuery = z.object({
  q: z
    .string(SEARCH_RULE)
    .trim()
    .min(1, SEARCH_RULE)
    .max(200, 'Search for fewer words.'),
});

const OPML_RULE = "Enter the OPML file's address, or paste its text.";

/** `opml` is the file's text, or an address at which it can be had. */
export const opmlImport = z.object({
  opml: z
    .string(OPML_RULE)
    .trim()
    .min(1, OPML_RULE)
    .max(MAX_OPML_CHARS, 'That list is too long. Import it in parts.'),
});

export const episodesQuery = pageQuery.extend({
  cursor: id.optional(),
  order: z.enum(['newest', 'oldest']).default('newest'),
  unplayed: z.stringbool().default(false),
});

/** A podcast can have thousands of children, which a phone asks for by the page. */
export const itemQuery = z.object({
  maxEpisodes: z.coerce.number().int().min(0).max(1e6).optional(),
});
