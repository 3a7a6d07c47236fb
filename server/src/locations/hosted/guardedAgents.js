import http from 'node:http';
import https from 'node:https';
import { urlToHttpOptions } from 'node:url';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { isInsideHome, isPublicAddress } from '../../fetching/addresses';

export const REDIRECT_REFUSED = 'EREDIRECT';
export const LOGIN_IN_THE_CLEAR = 'ECLEARLOGIN';

const IDLE_CONNECTION_MS = 5000;

function refuse(code) {
  throw Object.assign(new Error('That address is not allowed'), { code });
}

const hasLoginInTheClear = ({ protocol, headers = {} }) =>
  protocol === 'http:' &&
  Object.keys(headers).some(name => /^authorization$/i.test(name));

function guardedAgent(Agent, FilteringAgent, isTyped) {
  function requireAllowed(address, options) {
    if (!isTyped(options) && !isPublicAddress(address)) {
      refuse(REDIRECT_REFUSED);
    }
    if (hasLoginInTheClear(options) && !isInsideHome(address)) {
      refuse(LOGIN_IN_THE_CLEAR);
    }
    return true;
  }

  class GuardedAgent extends Agent {
    // Only new connections are checked, so requests with a login get a pool of their own.
    getName(options) {
      return `${super.getName(options)}:${hasLoginInTheClear(options)}`;
    }

    createConnection(options, onConnect) {
      return new FilteringAgent({
        filter: address => requireAllowed(address, options),
        allowMetaIPAddress: true,
        allowPrivateIPAddress: true,
      }).createConnection(options, onConnect);
    }
  }
  return new GuardedAgent({ keepAlive: true, timeout: IDLE_CONNECTION_MS });
}

/**
 * Agents that reach the typed URL's host and port, and else only the public
 * internet. Over plain HTTP they take a login nowhere outside the home.
 */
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
