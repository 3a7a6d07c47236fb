import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { slotsFrom } from '../../lib/channelSlots';

function nextChangeMsOf(slots, nowMs) {
  const [first] = slotsFrom(slots, nowMs);
  return (
    first &&
    [first.start, first.end]
      .map(time => dayjs(time).valueOf())
      .find(atMs => atMs > nowMs)
  );
}

/**
 * The server's time, renewed at the moment that one of `slots` starts or ends, for as
 * long as it `isRunning`. It is never behind `tickMs`, which is a slower clock's time.
 */
export function useSlotClock(slots, { tickMs = 0, isRunning = true } = {}) {
  const { serverNow } = useServices().session;
  const [changedAtMs, setChangedAtMs] = useState(serverNow);
  const nowMs = Math.max(tickMs, changedAtMs);
  const changeMs = isRunning && nextChangeMsOf(slots, nowMs);

  useEffect(() => {
    const renew = () => setChangedAtMs(Math.max(changeMs, serverNow()));
    const timer = changeMs
      ? setTimeout(renew, changeMs - serverNow())
      : undefined;
    return () => clearTimeout(timer);
  }, [changeMs, serverNow]);

  return nowMs;
}
