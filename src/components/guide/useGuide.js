import dayjs from 'dayjs';
import { useState } from 'react';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { guideSpan } from './guideGeometry';
import { useKeptCurrent } from './useKeptCurrent';

const TICK_MS = 15_000;
const RENEW_AFTER_MS = 2 * 60 * 60_000;

/**
 * `{ view, span, nowMs }` for the pages of `fetchPage(client, { from, to,
 * cursor, signal })`. The span moves on only every two hours, so that the guide
 * does not shift while it is read.
 */
export function useGuide(key, fetchPage) {
  const nowMs = useServerNow(TICK_MS);
  const [span, setSpan] = useState(() => guideSpan(nowMs));
  if (guideSpan(nowMs).fromMs - span.fromMs >= RENEW_AFTER_MS) {
    setSpan(guideSpan(nowMs));
  }
  const from = dayjs(span.fromMs).toISOString();
  const to = dayjs(span.toMs).toISOString();
  const view = usePagedView(key, async (client, options) => ({
    ...(await fetchPage(client, { ...options, from, to })),
    from,
  }));
  useKeptCurrent(key, { isStale: view.data?.from < from, nowMs });
  return { view, span, nowMs };
}
