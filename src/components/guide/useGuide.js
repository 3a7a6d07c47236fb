import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { daySpan, guideSpan } from './guideGeometry';
import { useKeptCurrent } from './useKeptCurrent';

const TICK_MS = 15_000;
const RENEW_AFTER_MS = 2 * 60 * 60_000;

/**
 * `{ view, span, nowMs }` for the pages of `fetchPage(client, { from, to,
 * cursor, signal })`. The span moves on only every two hours, so that the guide
 * does not shift while it is read. With `dayMs`, it is that whole day instead,
 * which is not stored on the phone. `key` must then name the day.
 */
export function useGuide(key, fetchPage, { dayMs } = {}) {
  const nowMs = useServerNow(TICK_MS);
  const [nearSpan, setNearSpan] = useState(() => guideSpan(nowMs));
  if (guideSpan(nowMs).fromMs - nearSpan.fromMs >= RENEW_AFTER_MS) {
    setNearSpan(guideSpan(nowMs));
  }
  const span = useMemo(
    () => (dayMs ? daySpan(dayMs) : nearSpan),
    [dayMs, nearSpan],
  );
  const from = dayjs(span.fromMs).toISOString();
  const to = dayjs(span.toMs).toISOString();
  const view = usePagedView(
    key,
    async (client, options) => ({
      ...(await fetchPage(client, { ...options, from, to })),
      from,
    }),
    { keep: !dayMs },
  );
  useKeptCurrent(key, { isStale: view.data?.from < from, nowMs });
  return { view, span, nowMs };
}
