import { decodeText } from '../reading/decodeText';

const DECLARATION_BYTES = 200;

/** The legacy encoding that an answer's XML or its headers name, if any. */
export function declaredEncoding({ bytes, headers = {} }) {
  const opening = bytes.toString('latin1', 0, DECLARATION_BYTES);
  const [, declared] =
    /<\?xml[^>]+encoding=["']([\w-]+)/.exec(opening) ??
    /charset="?([\w-]+)/i.exec(headers['content-type']) ??
    [];
  return /^utf/i.test(declared) ? undefined : declared;
}

/** The text of what `Fetcher.read` gave. */
export const textOf = answer =>
  decodeText(answer.bytes, declaredEncoding(answer));
