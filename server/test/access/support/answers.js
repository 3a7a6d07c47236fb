import uniq from 'lodash/uniq';

// A ticket is a signature and then JSON in base64, which begins with `["`.
const SIGNED_ADDRESS = /([a-z/-]+\/)([\w-]{27})(Wy[\w-]{100,})/g;

/** The signed addresses in an answer, as `{ folder, ticket, signature, claims }`. */
export const ticketsIn = ({ text }) =>
  [...text.matchAll(SIGNED_ADDRESS)].map(([, folder, signature, encoded]) => ({
    folder,
    signature,
    ticket: signature + encoded,
    claims: Buffer.from(encoded, 'base64url').toString(),
  }));

/** All that an answer tells, inside its signed addresses too, beyond what the caller had sent. */
function newsIn(answer, sendable) {
  const sent =
    decodeURIComponent(answer.address.replaceAll('+', ' ')) + answer.body;
  const told = [
    answer.text,
    ...ticketsIn(answer).map(({ claims }) => claims),
  ].join();
  return sendable
    .filter(value => sent.includes(value))
    .reduce((rest, echo) => rest.replaceAll(`"${echo}"`, ''), told)
    .toLowerCase();
}

/** "ROUTE tells SECRET" for each secret that the answers give away. */
export function leaksIn(answers, secrets, { ids, words }) {
  const leaks = answers.flatMap(answer => {
    const news = newsIn(answer, [...ids, ...words]);
    return secrets
      .filter(secret => news.includes(secret.toLowerCase()))
      .map(secret => `${answer.route.name} tells ${secret}`);
  });
  return uniq(leaks);
}

/** "ROUTE gave STATUS" for each of these answers, to be compared with []. */
export const described = answers =>
  uniq(answers.map(({ route, status }) => `${route.name} gave ${status}`));
