import { unescape } from 'node:querystring';
import axios from 'axios';
import { isHomeHost } from '../http/homeNetwork';
import { acceptIcy } from './acceptIcy';
import { guardedAgents, LEADS_INTO_HOME, typedTwinOf } from './homeGuard';
import { NotAtHomeError, SourceError } from './sourceError';

const ONLY_PUBLIC = guardedAgents([], { keepAlive: true, onSocket: acceptIcy });

const refusalFor = isTypedAway =>
  isTypedAway
    ? new NotAtHomeError()
    : new SourceError(
        'It points to another device on the home network. Only an address that you enter yourself may do that.',
      );

/** A private feed's episodes need the name and password that the feed did. */
function loginFor(url, typedTwin) {
  const holder = [url, typedTwin].find(
    each => each?.username || each?.password,
  );
  return (
    holder && {
      username: unescape(holder.username),
      password: unescape(holder.password),
    }
  );
}

/** One GET under the address rule. It follows no redirect. */
export function request(
  url,
  { typedUrls, homeOrigins, headers, isRaw, signal },
) {
  const isTypedAway = homeOrigins.length === 0;
  // Looking such a name up would tell whether the home has that device.
  if (isTypedAway && isHomeHost(url.hostname)) {
    throw new NotAtHomeError();
  }
  const typedTwin = typedTwinOf(url, typedUrls);
  const agents =
    typedTwin && !isTypedAway
      ? guardedAgents(homeOrigins, { onSocket: acceptIcy })
      : ONLY_PUBLIC;
  const answer = axios.get(url.origin + url.pathname + url.search, {
    ...agents,
    adapter: 'http',
    auth: loginFor(url, typedTwin),
    decompress: !isRaw,
    headers: { 'User-Agent': 'Porchlight', Accept: '*/*', ...headers },
    maxRedirects: 0,
    // A proxy would look the host up itself, out of the agents' sight.
    proxy: false,
    responseType: 'stream',
    signal,
    validateStatus: null,
  });
  return answer.catch(error => {
    throw error.code === LEADS_INTO_HOME ? refusalFor(isTypedAway) : error;
  });
}
