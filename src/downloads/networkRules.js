/** Why nothing may be downloaded just now: 'cellular', 'offline' or null. */
export function waitReasonOf({ platform, settings, transport }) {
  const { isConnected, isCellular } = platform.network.current();
  if (isConnected && isCellular && !settings.get().cellularDownloads) {
    return 'cellular';
  }
  return !isConnected || transport.get().link === 'offline' ? 'offline' : null;
}

/**
 * Whether a running attempt has to be ended. iOS holds a transfer back by
 * itself and loses a cancelled one's bytes, so there only a change of the
 * setting, which the system can't be told of, ends it.
 */
export function mustEnd({ platform, settings }, { allowCellular }) {
  const { isConnected, isCellular } = platform.network.current();
  const isAllowed = settings.get().cellularDownloads;
  if (platform.os === 'ios') {
    return allowCellular ? !isAllowed : isAllowed && isCellular;
  }
  return !isConnected || (isCellular && !isAllowed);
}
