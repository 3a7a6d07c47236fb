import { useIsFocused } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { isOnAir } from '../../lib/channelSlots';
import { liveSlotsOf } from './liveSlots';
import { useGroupMembers } from './useGroupMembers';
import { useSlotClock } from './useSlotClock';

const LOAD_AHEAD_MS = 60_000;

/**
 * A row's `{ slots, nowMs }`, which change at the very moment that its programme does.
 * The members of a group on the air are loaded just before its name would go stale.
 */
export function useLiveRow(row, tickMs) {
  const isRunning = useIsFocused();
  const rowMs = useSlotClock(row.slots, { tickMs, isRunning });
  const current = row.slots.find(
    slot => slot.namedUntil && isOnAir(slot, rowMs),
  );
  const enabled =
    Boolean(current?.count) &&
    dayjs(current.namedUntil).diff(rowMs) < LOAD_AHEAD_MS;
  const members = useGroupMembers(row, current, { enabled }).data?.slots;
  const named = current
    ? [{ start: current.start, end: current.namedUntil }]
    : [];
  const nowMs = useSlotClock(members ?? named, { tickMs: rowMs, isRunning });

  const slots = useMemo(
    () =>
      current
        ? row.slots.flatMap(slot =>
            slot === current ? liveSlotsOf(slot, members, nowMs) : slot,
          )
        : row.slots,
    [current, members, nowMs, row.slots],
  );
  return { slots, nowMs };
}
