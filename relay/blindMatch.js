// Lets the relay ask a home "is this code one of yours?" with the oblivious
// function of RFC 9497. The home learns nothing of the code that was typed, and
// the relay nothing of the home's codes but that one yes or no.
const crypto = require('node:crypto');
const { oprf } = require('@noble/curves/ed25519.js').ristretto255_oprf;

const MAX_OPEN_CODES = 5;

const toHex = bytes => Buffer.from(bytes).toString('hex');
const fromHex = text => Buffer.from(text, 'hex');

/** The relay's side: a `question` for every home, and the test of an answer. */
function askAboutCode(code) {
  // A home keeps only the digests of its codes.
  const input = fromHex(crypto.hash('sha256', code));
  const { blind, blinded } = oprf.blind(input);
  return {
    question: { blinded: toHex(blinded) },
    isMatch: ({ evaluated, tags }) =>
      tags
        .split(',', MAX_OPEN_CODES)
        .includes(toHex(oprf.finalize(input, blind, fromHex(evaluated)))),
  };
}

/** A home's side, under a key that it uses for this one question. */
function answerAboutCodes(question, codeDigests) {
  const { secretKey } = oprf.generateKeyPair();
  const evaluate = blinded => oprf.blindEvaluate(secretKey, blinded);
  function tagOf(input) {
    const { blind, blinded } = oprf.blind(input);
    return toHex(oprf.finalize(input, blind, evaluate(blinded)));
  }
  return {
    evaluated: toHex(evaluate(fromHex(question.blinded))),
    tags: codeDigests.map(fromHex).map(tagOf).join(','),
  };
}

module.exports = { answerAboutCodes, askAboutCode, MAX_OPEN_CODES };
