import http from 'node:http';
import https from 'node:https';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { isInsideHome, isPublicAddress } from '../http/homeNetwork';

/** The `code` of each error with which the agents refuse to connect. */
export const LEADS_INTO_HOME = 'EINTOHOME';
export const LOGIN_IN_THE_CLEAR = 'ECLEARLOGIN';

function hostAndPortOf({ hostname, port, protocol }) {
  // A URL has brackets around an IPv6 address, and a request's options have none.
  const host = hostname.replace(/^\[|\]$/g, '');
  return `${host}:${port || (protocol === 'https:' ? 443 : 80)}`;
}

/** The typed address that has the same host and port as `url`, if any. */
export const typedTwinOf = (url, typedUrls) =>
  typedUrls
    .map(typed => new URL(typed))
    .find(typed => hostAndPortOf(typed) === hostAndPortOf(url));

const hasLoginInTheClear = ({ protocol, headers = {} }) =>
  protocol === 'http:' &&
  Object.keys(headers).some(name => /^authorization$/i.test(name));

const refusal = code =>
  Object.assign(new Error('That address is not allowed'), { code });

/**
 * `{ httpAgent, httpsAgent }` that reach the hosts and ports of `typedUrls`, and
 * otherwise only the public internet. With `guardsLogin`, they take a login
 * nowhere outside the home over plain HTTP. `onSocket` is given each new
 * connection, and the other options are those of Node's agents.
 */
export function guardedAgents(
  typedUrls,
  { guardsLogin, onSocket, ...agentOptions },
) {
  const mustStayHome = request => guardsLogin && hasLoginInTheClear(request);

  function requireAllowed(address, request) {
    const place = { hostname: request.host, port: request.port };
    if (!typedTwinOf(place, typedUrls) && !isPublicAddress(address)) {
      throw refusal(LEADS_INTO_HOME);
    }
    if (mustStayHome(request) && !isInsideHome(address)) {
      throw refusal(LOGIN_IN_THE_CLEAR);
    }
    return true;
  }

  function createAgent(Agent, FilteringAgent) {
    class GuardedAgent extends Agent {
      // Only new connections are checked, so requests with a login get a pool of their own.
      getName(request) {
        return `${super.getName(request)}:${mustStayHome(request)}`;
      }

      createConnection(request, onConnect) {
        const socket = new FilteringAgent({
          // It is called with every DNS answer, just before connecting to it.
          filter: address => requireAllowed(address, request),
          allowMetaIPAddress: true,
          allowPrivateIPAddress: true,
        }).createConnection(request, onConnect);
        onSocket?.(socket);
        return socket;
      }
    }
    return new GuardedAgent(agentOptions);
  }

  return {
    httpAgent: createAgent(http.Agent, RequestFilteringHttpAgent),
    httpsAgent: createAgent(https.Agent, RequestFilteringHttpsAgent),
  };
}
