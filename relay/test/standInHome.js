import crypto from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { Keys } from '../../server/src/core/keys';
import { openTunnel } from '../../server/src/remote/openTunnel';
import { listedHomes } from '../../server/test/support/relay';
import { scratchFolder } from '../../server/test/support/scratch';
import { answerAboutCodes } from '../blindMatch';
import { claimText, remoteIdOf, TOPICS } from '../protocol';

export const newKeys = () =>
  new Keys({ dataPath: name => path.join(scratchFolder(), name) });

export const claimWith =
  (keys, origin) =>
  ({ nonce }) => ({
    key: keys.publicKey,
    origin,
    signature: keys.sign(claimText(origin, nonce)),
  });

export const saying = (text, headers) => stream => {
  stream.respond(headers);
  stream.end(text);
};

/**
 * A home that behaves as a test tells it to: `api(stream, headers)` answers
 * phones, and `claim(question)` the relay. `problem` is set once it is turned away.
 */
export function connectHome(relay, behaviour = {}) {
  const { keys = newKeys(), codes = [], api = saying('Hello') } = behaviour;
  const digests = codes.map(code => crypto.hash('sha256', code));
  const replies = {
    [TOPICS.claim]: behaviour.claim ?? claimWith(keys, relay.url),
    [TOPICS.codes]: question => answerAboutCodes(question, digests),
    [TOPICS.welcome]: () => ({}),
  };
  const remoteId = remoteIdOf(keys.publicKey);
  const home = { remoteId, url: `${relay.url}/h/${remoteId}/`, heard: [] };
  listedHomes.push(remoteId);

  function answer(stream, headers) {
    home.heard.push(headers);
    const reply = replies[headers[':authority']];
    return reply
      ? stream.respond(reply(headers), { endStream: true })
      : api(stream, headers);
  }

  return new Promise(resolve => {
    home.leave = openTunnel(
      { relayUrl: relay.url, remoteId, requests: { answer } },
      {
        onWelcome: () => resolve(home),
        onEnd: problem => resolve(Object.assign(home, { problem })),
      },
    );
  });
}

/** A response whose body nobody reads yet. */
export async function startDownload(url, options) {
  const [response] = await once(http.get(url, options), 'response');
  return response;
}
