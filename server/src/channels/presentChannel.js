import omit from 'lodash/omit';
import pick from 'lodash/pick';

/** What a guide or a player needs of a channel. */
export const identityOf = channel =>
  pick(channel, 'id', 'number', 'name', 'logo');

/** A whole channel as the API gives it. */
export const presentChannel = channel =>
  omit(channel, 'editedAtMs', 'poolDigest', 'poolSize');

const LISTED_RULES = [
  'kinds',
  'genres',
  'seriesIds',
  'itemIds',
  'yearFrom',
  'yearTo',
];

const seesEverything = ({ ageLimit, sourceIds, hasPicks }) =>
  ageLimit === null && !sourceIds && !hasPicks;

/**
 * A channel as a list gives it, and as a viewer who can't edit it gets it. The names of
 * folders, collections and blocks could tell a child of a title that is kept from them.
 */
export const summaryOf = ({ profile }, channel) => ({
  ...identityOf(channel),
  ...pick(channel, 'order', 'scheduleEpoch'),
  rules: pick(
    channel.rules,
    LISTED_RULES,
    seesEverything(profile) ? 'folders' : [],
  ),
  isParked: channel.isParked || undefined,
});
