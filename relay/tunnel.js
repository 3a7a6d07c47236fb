const http2 = require('node:http2');
const { SESSION_OPTIONS, TUNNEL_WINDOW_BYTES } = require('./protocol');
const { bytesOver, endWhenDead, ignoreError } = require('./socket');

const ANSWER_DEADLINE_MS = 10_000;

/** The relay's end of one home's connection. */
class Tunnel {
  openCalls = 0;
  #socket;
  #session;

  constructor(socket, heartbeatMs) {
    const session = http2.connect('http://home', {
      ...SESSION_OPTIONS,
      createConnection: () => bytesOver(socket),
    });
    session.setLocalWindowSize(TUNNEL_WINDOW_BYTES);
    session.on('error', ignoreError).once('close', () => socket.terminate());
    socket.once('close', () => session.destroy(new Error('The home has left')));
    endWhenDead(socket, heartbeatMs);
    this.#socket = socket;
    this.#session = session;
  }

  get isOpen() {
    return !this.#session.closed && !this.#session.destroyed;
  }

  onClose(listener) {
    this.#session.once('close', listener);
  }

  /** Starts a request to the home, and gives its stream. */
  call(topic, headers, options) {
    const stream = this.#session.request(
      { ...headers, ':authority': topic },
      options,
    );
    this.openCalls++;
    return stream
      .on('error', ignoreError)
      .once('close', () => this.openCalls--);
  }

  /** Asks a question of the relay's own. Both it and its answer are headers. */
  ask(topic, headers) {
    return new Promise((resolve, reject) => {
      const signal = AbortSignal.timeout(ANSWER_DEADLINE_MS);
      this.call(topic, headers, { signal })
        .once('response', resolve)
        .once('close', () => reject(new Error('The home did not answer')))
        .resume();
    });
  }

  turnAway(refusal) {
    this.#socket.close(refusal);
  }
}

module.exports = { Tunnel };
