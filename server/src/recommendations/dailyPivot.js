import crypto from 'node:crypto';

/**
 * An id that stays the same for one profile all day. Samples of the library start
 * there, so Home holds still while it is used and is different tomorrow.
 */
export const dailyPivot = (profileId, today) =>
  crypto
    .createHash('sha256')
    .update(`${profileId} ${today}`)
    .digest('hex')
    .slice(0, 32);
