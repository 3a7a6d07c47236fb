const { randomUUID } = require('node:crypto');
const { Refusal } = require('./answers');
const { endToEnd, TOPICS } = require('./protocol');

const MAX_CALLS_PER_HOME = 256;

// All homes share the relay's origin, so none may set cookies or policies on it.
const PASSED_BACK =
  /^(accept-ranges|access-control-.+|cache-control|content-(encoding|length|range|type)|date|etag|last-modified|retry-after|vary)$/;

const NEVER_A_PAGE = {
  'content-disposition': 'attachment',
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
};

const homeIsAway = () =>
  new Refusal(
    503,
    "That server isn't connected to the relay. Check that it's switched on, with remote access turned on.",
  );

// No home can spell this base, so only a relative address ends up inside it.
const SOME_HOME = `http://relay/${randomUUID()}/`;

function staysInHome(location, path) {
  const target = URL.parse(location, `${SOME_HOME}.${path}`);
  return !URL.canParse(location) && target?.href.startsWith(SOME_HOME);
}

function headersForPhone(answer, path) {
  const { location } = answer;
  const passed = Object.entries(answer).filter(([name]) =>
    PASSED_BACK.test(name),
  );
  return {
    ...Object.fromEntries(passed),
    ...(location && staysInHome(location, path) && { location }),
    ...NEVER_A_PAGE,
  };
}

function callHome(tunnel, path, request, response) {
  const { headers, method } = request;
  const hasBody =
    'transfer-encoding' in headers || headers['content-length'] > 0;
  const phone = new AbortController();
  const call = tunnel.call(
    TOPICS.api,
    { ...endToEnd(headers), ':method': method, ':path': path },
    { endStream: !hasBody, signal: phone.signal },
  );
  response.once('close', () => phone.abort());
  if (hasBody) {
    // What the home did not wait for is dropped, so that the phone can go on.
    request.pipe(call).once('close', () => request.resume());
  }
  return call;
}

function passBody(call, response) {
  // A stream that was reset may still end, and half an answer must not look whole.
  const finish = () => (call.rstCode ? response.destroy() : response.end());
  call.once('end', finish).once('close', finish).pipe(response, { end: false });
}

/** Passes a phone's call to its home, and the answer back as the phone takes it. */
async function forward(tunnel, path, request, response) {
  if (!tunnel) {
    throw homeIsAway();
  }
  if (tunnel.openCalls >= MAX_CALLS_PER_HOME) {
    throw new Refusal(429, 'The relay is busy. Try again in a moment.');
  }
  const call = callHome(tunnel, path, request, response);
  await new Promise((resolve, reject) => {
    call.once('close', () => reject(homeIsAway()));
    // An answer with no body is over before an `await` would come back to it.
    call.once('response', answer => {
      try {
        response.writeHead(answer[':status'], headersForPhone(answer, path));
        resolve(passBody(call, response));
      } catch (error) {
        reject(error);
      }
    });
  });
}

module.exports = { forward, MAX_CALLS_PER_HOME };
