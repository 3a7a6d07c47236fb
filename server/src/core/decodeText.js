import { decodeBuffer } from 'encoding-sniffer';
import { chardet } from 'jschardet';

// Each encoding stands under the detector's name for it, with the decoder's name.
const COMMON = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp866: 'ibm866',
  cp874: 'windows-874',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp1257: 'windows-1257',
  'iso8859-2': 'iso-8859-2',
  'iso8859-7': 'iso-8859-7',
  'koi8-r': 'koi8-r',
  'koi8-u': 'koi8-u',
  euc_jis_2004: 'euc-jp',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
};

// The detector heeds a declaration only if it names an encoding that it is given.
const DECLARABLE = {
  ...COMMON,
  cp1258: 'windows-1258',
  'iso8859-1': 'iso-8859-1',
  'iso8859-3': 'iso-8859-3',
  'iso8859-4': 'iso-8859-4',
  'iso8859-5': 'iso-8859-5',
  'iso8859-6': 'iso-8859-6',
  'iso8859-8': 'iso-8859-8',
  'iso8859-9': 'iso-8859-9',
  'iso8859-10': 'iso-8859-10',
  'iso8859-13': 'iso-8859-13',
  'iso8859-14': 'iso-8859-14',
  'iso8859-15': 'iso-8859-15',
  'iso8859-16': 'iso-8859-16',
  'mac-roman': 'macintosh',
  'mac-cyrillic': 'x-mac-cyrillic',
  'tis-620': 'tis-620',
  euc_kr: 'euc-kr',
  iso2022_jp_2: 'iso-2022-jp',
  shift_jis_2004: 'shift_jis',
};

/** The text in bytes of any encoding `among`, without its byte order mark. */
export function decodeText(bytes, { among = Object.keys(COMMON) } = {}) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: among,
    maxBytes: Number.MAX_SAFE_INTEGER,
    compatNames: false,
  });
  return decodeBuffer(bytes, {
    userEncoding: DECLARABLE[encoding],
    defaultEncoding: 'utf-8',
  });
}

/** The text of an XML file, in the encoding that it declares if its bytes fit that. */
export const decodeXml = bytes =>
  decodeText(bytes, { among: Object.keys(DECLARABLE) });
