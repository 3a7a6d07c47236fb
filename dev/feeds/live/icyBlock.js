/** Text as a station sends it between stretches of sound: a length in sixteens, then padding. */
export function icyBlock(text, encoding = 'utf8') {
  const bytes = Buffer.from(text, encoding);
  const block = Buffer.alloc(1 + 16 * Math.ceil(bytes.length / 16));
  block[0] = (block.length - 1) / 16;
  bytes.copy(block, 1);
  return block;
}
