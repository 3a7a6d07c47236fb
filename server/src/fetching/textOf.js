import { decodeText } from '../reading/decodeText';

const DECLARATION_BYTES = 200;

/** The text of what `Fetcher.read` gave, by the encoding that it names. */
export function textOf({ bytes, headers = {} }) {
  const opening = bytes.toString('latin1', 0, DECLARATION_BYTES);
  const [, declared] =
    /<\?xml[^>]+encoding=["']([\w-]+)/.exec(opening) ??
    /charset="?([\w-]+)/i.exec(headers['content-type']) ??
    [];
  return decodeText(bytes, /^utf/i.test(declared) ? undefined : declared);
}
