const ICY = 'ICY ';
const HTTP = Buffer.from('HTTP/1.0 ');

const asHttp = chunk =>
  chunk?.toString('latin1', 0, ICY.length) === ICY
    ? Buffer.concat([HTTP, chunk.subarray(ICY.length)])
    : chunk;

/**
 * Old Shoutcast stations answer "ICY 200 OK", which Node's HTTP parser refuses.
 * Node has no option or hook for that, so the socket's first bytes are corrected
 * in `push`, through which they reach the parser.
 */
export function acceptIcy(socket) {
  const { push } = socket;
  socket.push = firstChunk => {
    socket.push = push;
    return socket.push(asHttp(firstChunk));
  };
}
