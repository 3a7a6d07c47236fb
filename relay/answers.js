/** An answer of the relay's own that says no, with a message fit to show. */
class Refusal extends Error {
  constructor(statusCode, message) {
    super(message);
    this.statusCode = statusCode;
  }
}

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, {
    'access-control-allow-headers': 'content-type',
    'access-control-allow-origin': '*',
    'cache-control': 'no-store',
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
  response.end(JSON.stringify(body));
}

/** Answers in the shape of the API's own errors. */
function sendError(response, error) {
  const { statusCode, message } =
    error instanceof Refusal
      ? error
      : new Refusal(502, "The relay couldn't pass that on. Try again.");
  sendJson(response, statusCode, { statusCode, message });
}

module.exports = { Refusal, sendError, sendJson };
