import { uniqueId } from '../utils/uniqueId';
import { mayHaveArrived } from './ApiError';

/**
 * Names each change, so that the server carries it out once however often it
 * arrives. A change that got no answer may have been made. If the user's next
 * change is the same one, that is a second try, and keeps the name.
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
