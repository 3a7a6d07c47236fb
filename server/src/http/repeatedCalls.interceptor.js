import { LRUCache } from 'lru-cache';
import { lastValueFrom, of } from 'rxjs';
import { shortHash } from '../core/shortHash';

const KEPT = { ttl: 60 * 60_000, max: 2000, maxSize: 8_000_000 };

/**
 * Carries out a change once, however often a paired device sends it under one
 * `Idempotency-Key`. A repeat gets the first answer, and waits for it if need
 * be. A refusal is not remembered, so that call is tried afresh.
 */
export class RepeatedCallsInterceptor {
  #answers = new LRUCache({
    ...KEPT,
    sizeCalculation: answer => JSON.stringify(answer).length,
    // A call that is pushed out while under way must still get its answer.
    ignoreFetchAbort: true,
    fetchMethod: async (name, stale, { context: answering }) => ({
      body: await lastValueFrom(answering),
    }),
  });

  async intercept(context, handler) {
    const request = context.switchToHttp().getRequest();
    const { method, url, body, viewer } = request;
    const key = request.get('Idempotency-Key');
    if (!key || !viewer || ['GET', 'HEAD'].includes(method)) {
      return handler.handle();
    }
    const call = [viewer.deviceId, viewer.profile?.id, key, method, url, body];
    const answer = await this.#answers.fetch(shortHash(JSON.stringify(call)), {
      context: handler.handle(),
    });
    return of(answer.body);
  }
}
