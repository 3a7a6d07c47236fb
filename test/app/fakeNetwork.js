import axios, { AxiosError, CanceledError } from 'axios';

/** Stands at an address that swallows every packet. */
export const BLACK_HOLE = { handle: () => new Promise(() => {}) };

function withDeadline(answer, { timeout, signal }) {
  let timer;
  const failure = new Promise((resolve, reject) => {
    const expire = () => reject(new AxiosError('timeout', 'ECONNABORTED'));
    timer = setTimeout(expire, timeout);
    // A request that a test leaves hanging must not keep Jest waiting.
    timer.unref?.();
    signal?.addEventListener('abort', () => reject(new CanceledError()));
  });
  return Promise.race([answer, failure]).finally(() => clearTimeout(timer));
}

function toRequest(config, base) {
  const [path, search] = axios
    .getUri(config)
    .slice(base.length - 1)
    .split('?');
  const headers = Object.entries(config.headers.toJSON());
  return {
    method: config.method.toUpperCase(),
    path,
    query: Object.fromEntries(new URLSearchParams(search)),
    headers: Object.fromEntries(
      headers.map(([name, value]) => [name.toLowerCase(), value]),
    ),
    body: config.data ? JSON.parse(config.data) : undefined,
    isRelayed: base.includes('/h/'),
    reachedAt: base,
  };
}

/**
 * A network in memory. `http` is an axios that opens no socket: it reaches the
 * fake servers in `hosts`, a Map by base address that a test may change.
 */
export function createFakeNetwork(serversByBase = {}) {
  const hosts = new Map(Object.entries(serversByBase));

  async function adapter(config) {
    const base = [...hosts.keys()].find(known => config.url.startsWith(known));
    const answer = await withDeadline(
      hosts.get(base)?.handle(toRequest(config, base)),
      config,
    );
    if (!answer) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    const { status, body, headers = {} } = answer;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, headers, config };
    if (status >= 400) {
      throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
    }
    return response;
  }

  return { hosts, http: axios.create({ adapter }) };
}
