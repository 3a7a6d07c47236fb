import http from 'node:http';
import https from 'node:https';
import { unescape } from 'node:querystring';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { isHomeHost } from '../http/homeNetwork';
import { acceptingIcy } from './acceptingIcy';
import { isPublicAddress, typedTwinOf } from './addresses';
import { NotAtHomeError, SourceError } from './sourceError';

function onlyPublicAgents(refusal) {
  const options = {
    keepAlive: true,
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    // The agents call this with every DNS answer, just before they connect to it.
    filter(address) {
      if (!isPublicAddress(address)) {
        throw refusal();
      }
      return true;
    },
  };
  return {
    httpAgent: new (acceptingIcy(RequestFilteringHttpAgent))(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  };
}

const FOR_FOUND_HOSTS = onlyPublicAgents(
  () =>
    new SourceError(
      'It points to another device on the home network. Only an address that you enter yourself may do that.',
    ),
);

const FOR_HOSTS_TYPED_AWAY = onlyPublicAgents(() => new NotAtHomeError());

const FOR_HOSTS_TYPED_AT_HOME = {
  httpAgent: new (acceptingIcy(http.Agent))(),
  httpsAgent: new https.Agent(),
};

function agentsFor(url, typedTwin, homeOrigins) {
  if (homeOrigins.length > 0) {
    return typedTwin && typedTwinOf(url, homeOrigins)
      ? FOR_HOSTS_TYPED_AT_HOME
      : FOR_FOUND_HOSTS;
  }
  // Looking such a name up would tell whether the home has that device.
  if (isHomeHost(url.hostname)) {
    throw new NotAtHomeError();
  }
  return FOR_HOSTS_TYPED_AWAY;
}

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
  const typedTwin = typedTwinOf(url, typedUrls);
  return axios.get(url.origin + url.pathname + url.search, {
    ...agentsFor(url, typedTwin, homeOrigins),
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
}
