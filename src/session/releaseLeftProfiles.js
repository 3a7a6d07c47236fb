// The next reconnect or start of the app tries again.
const leaveForLater = () => {};

/**
 * Has the server close a profile that was left or locked, so that the phone's
 * token alone no longer reaches it. Its downloads may finish first, or a season
 * would stop when the phone is put down. Returns a function that stops watching.
 */
export function releaseLeftProfiles({
  session,
  transport,
  downloads,
  profiles,
}) {
  let wasDue = false;

  function check() {
    const { server, grantedProfileId } = session.get();
    const isDue =
      profiles.isGrantUnused() &&
      transport.get().link !== 'offline' &&
      !downloads.hasUnfinished({
        serverId: server.id,
        profileId: grantedProfileId,
      });
    if (isDue && !wasDue) {
      profiles.releaseGrant().catch(leaveForLater);
    }
    wasDue = isDue;
  }

  const stops = [session, transport, downloads].map(store =>
    store.subscribe(check),
  );
  check();
  return () => stops.forEach(stop => stop());
}
