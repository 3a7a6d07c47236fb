import { pipeline } from 'node:stream/promises';
import { foundTarget } from '../fetching/targets';
import { SourceError } from '../fetching/sourceError';
import { peek } from '../fetching/streams';
import { PLAYLIST_TYPE } from '../playback/mediaTypes';

const SIGNATURE_BYTES = 16;
const MAX_PLAYLIST_BYTES = 16e6;
// ffmpeg cuts a longer line short, and half an address leads somewhere else.
const MAX_LINE_BYTES = 4000;
const ADDRESS_ATTRIBUTE = /URI=(?:"([^"]*)"|([^,\s]*))/g;

/** Puts `replace(address)` wherever ffmpeg would find an address. */
export function rewritePlaylist(text, replace) {
  const rewriteTag = tag =>
    tag.replace(
      ADDRESS_ATTRIBUTE,
      (_, quoted, bare) => `URI="${replace(quoted ?? bare)}"`,
    );
  // ffmpeg ends a line at a NUL too.
  const lines = text
    .split(/[\r\n\0]/)
    .map(line => line.trim())
    .filter(Boolean);
  return lines
    .map(line => `${line.startsWith('#') ? rewriteTag(line) : replace(line)}\n`)
    .filter(line => Buffer.byteLength(line) <= MAX_LINE_BYTES)
    .join('');
}

async function playlistText(body) {
  let text = '';
  for await (const part of body.setEncoding('utf8')) {
    text += part;
    if (text.length > MAX_PLAYLIST_BYTES) {
      throw new SourceError("The stream's playlist is too large.");
    }
  }
  return text;
}

const isPlaylist = opening =>
  opening
    .toString('utf8', 0, SIGNATURE_BYTES)
    .trimStart()
    .startsWith('#EXTM3U');

async function relay(response, route, signal) {
  const { fetcher, target, mustBePlaylist, addressOf } = route;
  const range = response.req.get('Range');
  const headers = {
    ...target.headers,
    'Accept-Encoding': 'identity',
    // ffmpeg asks for this range of everything, and some live servers refuse it.
    Range: range === 'bytes=0-' ? undefined : range,
  };
  const answer = await fetcher.open({ ...target, headers }, { signal });
  const { opening, body } = await peek(answer.body, SIGNATURE_BYTES);
  if (isPlaylist(opening)) {
    const replace = address =>
      addressOf(
        foundTarget(target, URL.parse(address, answer.url)?.href ?? ''),
      );
    response
      .type(PLAYLIST_TYPE)
      .end(rewritePlaylist(await playlistText(body), replace));
    return;
  }
  // ffmpeg would find a playlist behind an ID3 tag, and open its addresses unchecked.
  if (mustBePlaylist) {
    body.destroy();
    throw new SourceError("The stream's playlist can't be read.");
  }
  if (answer.headers['content-range']) {
    response
      .status(answer.status)
      .set('Content-Range', answer.headers['content-range']);
  }
  await pipeline(body, response.type('bin'));
}

/** Answers ffmpeg with what a target holds. `addressOf` admits the targets in a playlist. */
export async function relayStream(response, { onFailure, ...route }) {
  const dropped = new AbortController();
  response.once('close', () => dropped.abort());
  try {
    await relay(response, route, dropped.signal);
  } catch (error) {
    if (error instanceof SourceError && !dropped.signal.aborted) {
      onFailure?.(error);
    }
    throw error;
  }
}
