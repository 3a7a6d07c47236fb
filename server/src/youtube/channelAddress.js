import { SourceError } from '../fetching/sourceError';

const CHANNEL_ID = /^UC[\w-]{22}$/;
const HANDLE = /^@?([\p{L}\p{M}\p{N}._·-]+)$/u;
const YOUTUBE_ADDRESS =
  /^(?:https?:\/\/)?(?:(?:www|m|music)\.)?(?:youtube\.com|youtu\.be)(\/.*|$)/i;
const CHANNEL_PATH = /^\/(@[^/?#]+|(?:channel|c|user)\/[^/?#]+)/;

/**
 * The path of the channel that an address, a handle or an id names. Nothing else
 * is let through, since yt-dlp would follow any other page wherever it led.
 */
export function channelPath(typed) {
  const text = typed.trim();
  const address = YOUTUBE_ADDRESS.exec(text);
  if (address) {
    const [path] = CHANNEL_PATH.exec(address[1]) ?? [];
    if (!path) {
      throw new SourceError(
        "That is not a channel's address. Open the channel on YouTube, and copy its address or its @handle.",
      );
    }
    return path;
  }
  if (CHANNEL_ID.test(text)) {
    return `/channel/${text}`;
  }
  const [, handle] = HANDLE.exec(text) ?? [];
  if (!handle) {
    throw new SourceError(
      "Enter a channel's address on youtube.com, its @handle or its id.",
    );
  }
  return `/@${handle}`;
}
