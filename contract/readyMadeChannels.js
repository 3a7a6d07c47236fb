import { channelChanges } from './channels';

/** Channels with a clock are offered only to a phone that names its time zone. */
export const suggestionsQuery = channelChanges.pick({ timeZone: true });
