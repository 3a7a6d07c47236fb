const ICY = 'ICY ';
const HTTP = Buffer.from('HTTP/1.0 ');

const asHttp = chunk =>
  chunk?.toString('latin1', 0, ICY.length) === ICY
    ? Buffer.concat([HTTP, chunk.subarray(ICY.length)])
    : chunk;

/**
 * Shoutcast 1 stations answer "ICY 200 OK", which Node's HTTP parser refuses.
 * This agent corrects a connection's first bytes before the parser sees them.
 */
export const acceptingIcy = Agent =>
  class extends Agent {
    createConnection(...args) {
      const socket = super.createConnection(...args);
      socket.push = firstChunk => {
        delete socket.push;
        return socket.push(asHttp(firstChunk));
      };
      return socket;
    }
  };
