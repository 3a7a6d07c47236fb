import { decodeBuffer } from 'encoding-sniffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// The detector also knows mainframe, DOS and old Mac encodings, which would win on short texts.
export const IN_USE = [
  ...['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256'],
  ...['cp1257', 'cp874', 'cp866', 'koi8-r', 'koi8-u', 'iso-8859-2'],
  ...['iso-8859-7', 'cp932', 'euc-jp', 'cp949', 'gb18030', 'big5'],
];

/** The text in bytes of any encoding `among`, without its byte order mark. */
export function decodeText(bytes, { among = IN_USE } = {}) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: among,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  // iconv reads "UTF-16" in one byte order, whatever its mark says. Binary data has no encoding.
  return encoding === 'UTF-16'
    ? decodeBuffer(bytes)
    : iconv.decode(bytes, encoding ?? 'utf-8');
}
