import http from 'node:http';
import https from 'node:https';
import { urlToHttpOptions } from 'node:url';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { isPublicAddress } from '../../fetching/addresses';

export const REDIRECT_REFUSED = 'EREDIRECT';

const IDLE_CONNECTION_MS = 5000;

function requirePublic(address) {
  if (!isPublicAddress(address)) {
    throw Object.assign(new Error('Not public'), { code: REDIRECT_REFUSED });
  }
  return true;
}

function guardedAgent(Agent, FilteringAgent, isTyped) {
  const onlyPublic = new FilteringAgent({
    filter: requirePublic,
    allowMetaIPAddress: true,
    allowPrivateIPAddress: true,
  });
  class GuardedAgent extends Agent {
    createConnection(options, onConnect) {
      return isTyped(options)
        ? super.createConnection(options, onConnect)
        : onlyPublic.createConnection(options, onConnect);
    }
  }
  return new GuardedAgent({ keepAlive: true, timeout: IDLE_CONNECTION_MS });
}

/** Agents that reach the typed URL's host and port, and else only the public internet. */
export function guardedAgents(url) {
  const defaultPort = url.protocol === 'https:' ? 443 : 80;
  const { hostname, port = defaultPort } = urlToHttpOptions(url);
  const isTyped = options =>
    options.host === hostname && Number(options.port) === port;
  return {
    httpAgent: guardedAgent(http.Agent, RequestFilteringHttpAgent, isTyped),
    httpsAgent: guardedAgent(https.Agent, RequestFilteringHttpsAgent, isTyped),
  };
}
