import { unescape } from 'node:querystring';
import { typedAddress } from '../fetching/addresses';

const DEFAULT_REGION = 'us-east-1';

const stepsOf = path => path.split('/').filter(Boolean);

/** Spells a path one way, whether it was typed with spaces or pasted with "%20". */
const addressOf = ({ origin, pathname }) =>
  [
    origin,
    ...stepsOf(pathname).map(step => encodeURIComponent(unescape(step))),
  ].join('/');

/**
 * For each kind of location on another host:
 * - `read(typed)` splits what the owner entered into `{ address, login }`. Only
 *   the address is ever shown again.
 * - `placeOf(address)` gives its `origin`, and the `steps` down to its folder.
 */
export const HOSTED_KINDS = {
  webdav: {
    read({ url: typed, username, password }) {
      const url = new URL(typedAddress(typed));
      return {
        address: { url: addressOf(url) },
        login: {
          username: unescape(url.username) || username,
          password: unescape(url.password) || password,
        },
      };
    },
    placeOf({ url }) {
      const { origin, pathname } = new URL(url);
      return { origin, steps: stepsOf(pathname).map(step => unescape(step)) };
    },
  },
  s3: {
    read: ({
      endpoint,
      region,
      bucket,
      prefix,
      accessKeyId,
      secretAccessKey,
    }) => ({
      address: {
        endpoint: addressOf(new URL(typedAddress(endpoint))),
        region: region || DEFAULT_REGION,
        bucket,
        prefix: stepsOf(prefix ?? '').join('/'),
      },
      login: { accessKeyId, secretAccessKey },
    }),
    placeOf: ({ endpoint, bucket, prefix }) => ({
      origin: new URL(endpoint).origin,
      steps: [bucket, ...stepsOf(prefix)],
    }),
  },
};

export const isHostedKind = kind => kind in HOSTED_KINDS;

export const placeOf = location =>
  HOSTED_KINDS[location.kind].placeOf(location);
