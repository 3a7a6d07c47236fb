import http from 'node:http';
import https from 'node:https';
import { unescape } from 'node:querystring';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { acceptingIcy } from './acceptingIcy';
import { isPublicAddress, typedTwinOf } from './addresses';
import { SourceError } from './sourceError';

// The agents call this with every DNS answer, just before they connect to it.
function requirePublic(address) {
  if (!isPublicAddress(address)) {
    throw new SourceError(
      'It points to another device on the home network. Only an address that you enter yourself may do that.',
    );
  }
  return true;
}

const ONLY_PUBLIC = {
  keepAlive: true,
  allowPrivateIPAddress: true,
  allowMetaIPAddress: true,
  filter: requirePublic,
};

const FOR_FOUND_HOSTS = {
  httpAgent: new (acceptingIcy(RequestFilteringHttpAgent))(ONLY_PUBLIC),
  httpsAgent: new RequestFilteringHttpsAgent(ONLY_PUBLIC),
};

const FOR_TYPED_HOSTS = {
  httpAgent: new (acceptingIcy(http.Agent))(),
  httpsAgent: new https.Agent(),
};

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
export function request(url, { typedUrls, headers, isRaw, signal }) {
  const typedTwin = typedTwinOf(url, typedUrls);
  return axios.get(url.origin + url.pathname + url.search, {
    ...(typedTwin ? FOR_TYPED_HOSTS : FOR_FOUND_HOSTS),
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
