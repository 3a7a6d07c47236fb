const { json } = require('node:stream/consumers');
const { RateLimiterMemory } = require('rate-limiter-flexible');
const { Refusal } = require('./answers');
const { askAboutCode } = require('./blindMatch');
const { TOPICS } = require('./protocol');

const MAX_BODY_BYTES = 1024;
// This only bounds the relay's work. Each home counts the guesses at its codes.
const SEARCHES = { points: 60, duration: 60 };

const tooManyTries = () =>
  new Refusal(429, 'Too many wrong codes. Try again in five minutes.');

async function readCode(request) {
  const isSmall = request.headers['content-length'] <= MAX_BODY_BYTES;
  const body = isSmall ? await json(request).catch(() => null) : null;
  if (typeof body?.code !== 'string') {
    throw new Refusal(400, 'Enter the pairing code.');
  }
  return body.code.trim().toUpperCase();
}

async function askEveryHome(homes, code) {
  const { question, isMatch } = askAboutCode(code);
  async function ask({ remoteId, tunnel }) {
    const answer = await tunnel.ask(TOPICS.codes, question);
    const status = answer[':status'];
    return { remoteId, status, hasCode: status === 200 && isMatch(answer) };
  }
  const outcomes = await Promise.allSettled(homes.list().map(ask));
  return outcomes.flatMap(({ value }) => value ?? []);
}

/** Gives `findHome(request)`: the `{ remoteId }` whose pairing code it holds. */
function createHomeFinder(homes) {
  const searches = new RateLimiterMemory(SEARCHES);

  return async function findHome(request) {
    const code = await readCode(request);
    await searches.consume('everyone').catch(() => {
      throw tooManyTries();
    });
    const replies = await askEveryHome(homes, code);
    const holders = replies.filter(reply => reply.hasCode);
    // Of two homes with one code, either may have guessed it, so neither wins.
    if (holders.length === 1) {
      return { remoteId: holders[0].remoteId };
    }
    throw replies.some(reply => reply.status === 429)
      ? tooManyTries()
      : new Refusal(
          403,
          'No server on this relay has that code. It may be wrong, used or too old.',
        );
  };
}

module.exports = { createHomeFinder };
