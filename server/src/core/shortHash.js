import crypto from 'node:crypto';

/** Names some text or bytes, and is safe as a file name. */
export const shortHash = content => crypto.hash('sha1', content).slice(0, 20);
