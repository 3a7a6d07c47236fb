import { uniqueId } from '../utils/uniqueId';
import { mayHaveArrived } from './ApiError';

/**
 * Gives each change an idempotency key, so that the server carries it out only
 * once. A change that got no answer may have been made all the same. So if the
 * user's next change is identical, it counts as a retry and reuses the key.
 */
export function createCallKeys() {
  let unanswered = null;

  /** Resolves as `send(key)` does. `call` is what tells one change from another. */
  return async function withKey(call, send) {
    const text = JSON.stringify(call);
    const key = unanswered?.text === text ? unanswered.key : uniqueId();
    unanswered = null;
    try {
      return await send(key);
    } catch (error) {
      if (mayHaveArrived(error)) {
        unanswered = { text, key };
      }
      throw error;
    }
  };
}
