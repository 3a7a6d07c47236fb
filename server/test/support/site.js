import { once } from 'node:events';
import express from 'express';
import { typedBy } from '../../src/fetching/targets';

/** A source that may reach a site on loopback. */
export const typedAtHome = source => typedBy({ isAtHome: true }, source);

/**
 * A web site on loopback. `serve(path, answer)` takes a body or an Express
 * handler, replaces what was there, and gives the whole address.
 */
export async function startSite(host = '127.0.0.1') {
  const answerByPath = new Map();
  const requests = [];
  const app = express().use((request, response) => {
    requests.push({
      path: request.path,
      query: request.query,
      headers: request.headers,
    });
    const answer = answerByPath.get(request.path);
    if (typeof answer === 'function') {
      return answer(request, response);
    }
    return answer === undefined
      ? response.sendStatus(404)
      : response.type('bin').send(Buffer.from(answer));
  });
  const server = app.listen(0, host);
  await once(server, 'listening');
  const url = `http://${host}:${server.address().port}`;
  return {
    url,
    requests,
    serve(path, answer) {
      answerByPath.set(path, answer);
      return url + path;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
