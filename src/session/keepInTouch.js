import { AppState } from 'react-native';

// This is much longer than Transport trusts a quiet address. More frequent
// calls would keep renewing that trust.
const REFRESH_SERVER_MS = 5 * 60_000;

/**
 * Looks for the server whenever the phone may have moved, and catches up with
 * it whenever it is back. Returns a function that stops all of that.
 */
export function keepInTouch({
  platform,
  session,
  transport,
  pairing,
  limitsStamp,
  idleLock,
  views,
  progress,
  favorites,
  checkLimits,
}) {
  let serverId = session.get().server?.id;
  let { link } = transport.get();

  const sendQueued = () =>
    Promise.allSettled([progress.sync(), favorites.sync()]);

  // Nobody waits for these, and the next reconnect tries them again.
  function catchUp() {
    if (serverId) {
      checkLimits();
      Promise.allSettled([pairing.refreshServer(), sendQueued()]);
    }
  }

  function onLimitsChange() {
    checkLimits();
    progress.retryRefused();
    favorites.sync();
  }

  function onSessionChange() {
    if (session.get().server?.id !== serverId) {
      serverId = session.get().server?.id;
      transport.reset();
    }
  }

  // After a restore, the server may not know that this profile is open, so it
  // is opened again.
  function distrustGrant() {
    const { profile } = session.get();
    if (transport.get().obstacle === 'waiting' && profile && !profile.hasPin) {
      session.setGrantedProfileId(null);
    }
  }

  function onRouteChange() {
    const wasOffline = link === 'offline';
    const wasRelayed = link === 'remote';
    link = transport.get().link;
    if (wasRelayed && link === 'home') {
      catchUp();
    }
    if (wasOffline && link !== 'offline') {
      catchUp();
      // Views that loaded any sooner would lack what was done offline.
      sendQueued().then(() => views.invalidate());
    }
  }

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      idleLock.check();
      transport.recheck();
      catchUp();
    }
  });
  // Remote access may be turned on while the app is open, and a phone has to
  // know the address before it leaves. A child's limits may change too.
  const timer = setInterval(
    () => link !== 'offline' && catchUp(),
    REFRESH_SERVER_MS,
  );
  const stops = [
    () => clearInterval(timer),
    () => appState.remove(),
    session.subscribe(onSessionChange),
    session.onReset(sendQueued),
    transport.subscribe(distrustGrant),
    transport.subscribe(onRouteChange),
    limitsStamp.subscribe(onLimitsChange),
    platform.network.subscribe(() => transport.recheck()),
  ];
  catchUp();

  return () => stops.forEach(stop => stop());
}
