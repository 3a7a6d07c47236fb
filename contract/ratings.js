/** No rating is for older viewers than this. An item with a higher age has an unread NFO file. */
export const OLDEST_RATED_AGE = 21;
