/** An MP4 box around these bytes or Latin-1 texts. */
export function box(type, ...contents) {
  const bytes = Buffer.concat(
    [`\0\0\0\0${type}`, ...contents].map(each => Buffer.from(each, 'latin1')),
  );
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}
