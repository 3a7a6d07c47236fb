/** The URL of an HTTP(S) address, which may be relative to `base`; else null. */
export function webUrl(address, base) {
  const url = address ? URL.parse(address.trim(), base) : null;
  return ['http:', 'https:'].includes(url?.protocol) ? url : null;
}
