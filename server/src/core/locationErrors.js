const GONE = 'It is no longer there.';
const DENIED = 'The server has no permission to read it.';
const AWAY = 'The drive or share does not answer.';

const REASON_BY_CODE = {
  ENOENT: GONE,
  ENOTDIR: GONE,
  EISDIR: GONE,
  EACCES: DENIED,
  EPERM: DENIED,
  EBUSY: 'Another program has it open.',
  ELOOP: 'It is a link that leads back to itself.',
  ENAMETOOLONG: 'Its path is too long.',
  EOUTSIDE:
    'It is a link to a place outside this source. Add that place as a source of its own.',
  EEMPTY: 'It is empty.',
  EONLINE: 'It is only online. Have its sync client keep it on this computer.',
  EARCHIVED: 'Its bucket keeps it in an archive. Restore it first.',
  EIO: 'The drive reported a read error.',
  ECONNRESET: AWAY,
  EHOST: AWAY,
  EHOSTDOWN: AWAY,
  EHOSTUNREACH: AWAY,
  ENETUNREACH: AWAY,
  ENODEV: AWAY,
  ENOTCONN: AWAY,
  ENXIO: AWAY,
  ESTALE: AWAY,
  ETIMEDOUT: AWAY,
  // Windows gives no closer code for a share that has gone.
  UNKNOWN: AWAY,
};

// macOS refuses a background program an online-only file with EDEADLK, for which
// Node has no code. Linux gives that number to EAGAIN.
const codeOf = ({ code, errno }) =>
  errno === -11 && code !== 'EAGAIN' ? 'EONLINE' : code;

/** Every kind of location fails with one of the codes above. */
export const locationError = code =>
  Object.assign(new Error(REASON_BY_CODE[code]), { code });

/** An outage of a WebDAV or S3 host, with its own sentence for the cause. */
export const hostError = reason =>
  Object.assign(new Error(reason), { code: 'EHOST' });

export const isHostError = error => error.code === 'EHOST';

/** Whether the location failed, rather than the content of a file. */
export const isLocationError = error => codeOf(error) in REASON_BY_CODE;

/** A sentence for the owner, with no absolute path in it. */
export const reasonFor = error =>
  isHostError(error)
    ? error.message
    : REASON_BY_CODE[codeOf(error)] ?? error.message;

export const isGone = error => REASON_BY_CODE[codeOf(error)] === GONE;

export const isAway = error => REASON_BY_CODE[codeOf(error)] === AWAY;

export const isNotDownloaded = error => codeOf(error) === 'EONLINE';
