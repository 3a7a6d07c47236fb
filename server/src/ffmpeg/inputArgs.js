// Only formats that hold their media themselves. A playlist saved as "film.mkv"
// would otherwise make ffmpeg open whatever files and addresses it names.
const SELF_CONTAINED_FORMATS = [
  'aac,ac3,aiff,ape,asf,avi,caf,dsf,dts,dv,eac3,flac,flv,matroska,mov,mp3',
  'mpc,mpc8,mpeg,mpegts,mpegvideo,mxf,ogg,rm,tta,w64,wav,wtv,wv',
].join(',');

const PROTOCOLS = { file: 'file', http: 'http,tcp', pipe: 'pipe' };

// ffmpeg would otherwise ask the computer's `http_proxy` even for loopback.
const NO_PROXY = ['-http_proxy', 'none'];

/** Ends the address of a file that the gateway is to send a piece at a time. */
export const IN_PIECES = '&inPieces';
const ASK_AGAIN = ['-reconnect', '1', '-reconnect_delay_max', '0'];

const whitelisted = (input, protocols, formats) => [
  ...(input.startsWith('http:') ? NO_PROXY : []),
  ...(input.endsWith(IN_PIECES) ? ASK_AGAIN : []),
  ...['-protocol_whitelist', protocols],
  ...['-format_whitelist', formats],
  ...['-i', input],
];

/**
 * The arguments that open an input: `file:<path>`, `pipe:0`, or an address on
 * the server's own gateway. Options such as `-ss` go before them.
 */
export function inputArgs(input, { formats = SELF_CONTAINED_FORMATS } = {}) {
  const protocols = PROTOCOLS[input.split(':', 1)[0]];
  if (!protocols) {
    throw new Error('An ffmpeg input starts with file:, pipe: or http:');
  }
  return whitelisted(input, protocols, formats);
}

/** The same for an HLS playlist on the gateway, whose segments may be encrypted. */
export const hlsInputArgs = address =>
  whitelisted(
    address,
    `${PROTOCOLS.http},crypto`,
    `hls,webvtt,${SELF_CONTAINED_FORMATS}`,
  );
