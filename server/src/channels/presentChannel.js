import omit from 'lodash/omit';
import pick from 'lodash/pick';

/** What a guide or a player needs of a channel. */
export const identityOf = channel =>
  pick(channel, 'id', 'number', 'name', 'logo');

/** A whole channel as the API gives it. */
export const presentChannel = channel =>
  omit(channel, 'editedAtMs', 'poolDigest', 'poolSize');
