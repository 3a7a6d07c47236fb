/** Whether a call was refused because the owner has yet to confirm this phone after a restore. */
export const isWaitingRefusal = error => error.body?.code === 'deviceWaiting';

/**
 * Gives `stillWaits(base, timeoutMs)`, for an address that has proved itself.
 * With no answer, the phone counts as still waiting. A 401 ends the wait too,
 * and the next call acts on it.
 */
export function createWaitCheck({ http, session }) {
  return async function stillWaits(base, timeoutMs) {
    try {
      await http.get(`${base}profiles`, {
        headers: { Authorization: `Bearer ${await session.readToken()}` },
        timeout: timeoutMs,
      });
      return false;
    } catch (error) {
      return error.response?.status !== 401;
    }
  };
}
