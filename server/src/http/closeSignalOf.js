/** Aborts when the client drops its request, as a player does when it seeks. */
export function closeSignalOf(response) {
  const closed = new AbortController();
  response.once('close', () => closed.abort());
  return response.destroyed ? AbortSignal.abort() : closed.signal;
}
