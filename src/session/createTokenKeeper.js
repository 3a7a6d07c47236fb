import { noAnswer } from '../api/ApiError';
import { SECRETS } from '../storage/keys';

/** The device token, which is stored in the keychain and nowhere else. */
export function createTokenKeeper(secrets) {
  let reading = null;
  const readKeychain = () => secrets.get(SECRETS.token);

  return {
    // A locked iPhone can refuse a read. That says nothing about the token, so
    // a failure is never remembered: the next call asks the keychain again.
    read() {
      reading ??= readKeychain()
        .catch(readKeychain)
        .catch(() => {
          reading = null;
          throw noAnswer('keychain');
        });
      return reading;
    },

    async save(token) {
      await secrets.set(SECRETS.token, token);
      reading = Promise.resolve(token);
    },

    /** Removes the PIN verifiers too, since they belong to this pairing. */
    async discard() {
      reading = Promise.resolve(null);
      await Promise.allSettled(
        Object.values(SECRETS).map(name => secrets.remove(name)),
      );
    },
  };
}
