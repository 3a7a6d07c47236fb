import { LIMITS_STAMP } from '../../contract/profileLimits';
import { PHONE_TIME } from '../../contract/progressRules';
import { noAnswer, toApiError } from './ApiError';
import { createCallKeys } from './createCallKeys';
import { isWaitingRefusal } from './waiting';

// Long enough for a sleeping NAS to spin its disks up.
const DEFAULT_TIMEOUT_MS = 30_000;
const SUSPICIOUS_WAIT_MS = 1000;
// A relay or proxy gives these when the server behind it is gone.
const GATEWAY_FAILURES = [502, 503, 504];
const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const REPEATABLE_METHODS = ['get', 'put', 'delete'];

function withMethods(request) {
  const entries = METHODS.map(method => [
    method,
    (path, options) => request({ ...options, method, path }),
  ]);
  return Object.fromEntries(entries);
}

async function send(http, base, call) {
  const noteStamp = answer =>
    call.onLimitsStamp?.(answer?.headers?.[LIMITS_STAMP]);
  const response = await http
    .request({
      method: call.method,
      url: base + call.path,
      params: call.params,
      data: call.body,
      headers: call.headers,
      signal: call.signal,
      responseType: call.responseType,
      timeout: call.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    })
    .catch(error => {
      noteStamp(error.response);
      throw error;
    });
  noteStamp(response);
  return response.data;
}

// Whether an error means that the route must be proven again. A 401 does, since
// only the real server may sign this phone out.
function castsDoubtOnRoute({ status }) {
  return status === 0 || status === 401 || GATEWAY_FAILURES.includes(status);
}

/** A client with no token, for an address that is not paired yet. */
export function createPublicClient({ http, base, name }) {
  return withMethods(call =>
    send(http, base, call).catch(error => {
      throw error.response?.status
        ? toApiError(error, name)
        : noAnswer('offline', name);
    }),
  );
}

/**
 * The paired server's client. `get`, `post`, `put`, `patch` and `delete` take
 * `(path, { params, body, headers, signal, timeoutMs, responseType,
 * isRepeatable })`, resolve to the body and throw an `ApiError`. When a route
 * dies under a call, the call is sent again by the next route, unless it is a
 * POST or PATCH that is not marked `isRepeatable`. Every change without that
 * mark carries an `Idempotency-Key`, since a phone's own HTTP library or a
 * proxy may repeat it too.
 *
 * `identify` resolves to the id of the profile that a call is made for, and
 * `onRefusal(error, profileId)` is called for every call that the server
 * refuses. `onLimitsStamp(stamp)` is called with the limits stamp of every
 * answer, including refusals.
 */
export function createClient({
  http,
  session,
  transport,
  identify,
  onRefusal,
  onLimitsStamp,
}) {
  const serverName = () => session.get().server?.name ?? 'Your server';
  const withKey = createCallKeys();

  // If an answer is slow, this checks the route, and gives up if it has changed.
  async function sendWatched(base, call) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(async () => {
      if ((await transport.confirm()) !== base) {
        abort();
      }
    }, SUSPICIOUS_WAIT_MS);
    call.signal?.addEventListener('abort', abort);
    try {
      return await send(http, base, { ...call, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abort);
    }
  }

  function stopIfUnwanted({ signal, serverId }) {
    if (signal?.aborted || serverId !== session.get().server?.id) {
      throw noAnswer('cancelled');
    }
  }

  async function deliver(base, call) {
    stopIfUnwanted(call);
    if (!base) {
      throw transport.offlineError();
    }
    try {
      const body = await sendWatched(base, call);
      transport.noteAnswer(base);
      return body;
    } catch (thrown) {
      stopIfUnwanted(call);
      return recover(toApiError(thrown, serverName()), base, call);
    }
  }

  async function recover(error, base, call) {
    if (isWaitingRefusal(error)) {
      transport.noteWaiting();
      throw transport.offlineError();
    }
    const nextBase = castsDoubtOnRoute(error)
      ? await transport.confirm()
      : base;
    if (nextBase === base) {
      throw error;
    }
    if (nextBase && !call.isRepeatable) {
      throw noAnswer('dropped', serverName());
    }
    // A call is sent again only once.
    return deliver(nextBase, { ...call, isRepeatable: false });
  }

  function deliverWithKey(base, call) {
    const { method, path, params, body, headers } = call;
    return withKey([method, path, params, body], key =>
      deliver(base, {
        ...call,
        headers: { ...headers, 'Idempotency-Key': key },
      }),
    );
  }

  async function request(options) {
    const serverId = session.get().server?.id;
    const [profileId, token] = await Promise.all([
      identify?.(),
      session.readToken(),
    ]);
    const call = {
      isRepeatable: REPEATABLE_METHODS.includes(options.method),
      ...options,
      serverId,
      onLimitsStamp,
      headers: {
        ...options.headers,
        Authorization: `Bearer ${token}`,
        [PHONE_TIME]: String(Date.now()),
        ...(profileId && { 'X-Profile-Id': profileId }),
      },
    };
    const needsKey = options.method !== 'get' && !options.isRepeatable;
    try {
      const base = await transport.resolve();
      return await (needsKey
        ? deliverWithKey(base, call)
        : deliver(base, call));
    } catch (error) {
      if (error.status === 401) {
        await session.revoke(token);
      } else if (error.status) {
        onRefusal?.(error, profileId);
      }
      throw error;
    }
  }

  /** Makes an address from the server absolute, for the route in use. */
  function addressOf(url) {
    const isRelative = url && !/^[a-z][a-z\d+.-]*:/i.test(url);
    return isRelative ? transport.get().base + url : url;
  }

  return { ...withMethods(request), addressOf };
}
