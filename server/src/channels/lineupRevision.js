import { createHash } from 'node:crypto';

/**
 * A short mark that changes when a channel is made, edited or deleted, or when what its
 * rules match changes. By it a phone tells whether its guide is worth loading again.
 */
export const revisionOf = channels =>
  createHash('sha256')
    .update(JSON.stringify(channels))
    .digest('base64url')
    .slice(0, 16);
