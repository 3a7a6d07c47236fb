/** The likeliest cause of a long wait for the picture, as a sentence. */
export function reasonForWait(
  { phase, item, stream, isCasting },
  { serverName, link },
) {
  if (phase === 'reconnecting' || link === 'offline') {
    return `Reconnecting to ${serverName}. Your place is kept.`;
  }
  if (phase === 'opening' && item?.isLive) {
    return 'Waiting for the live stream to arrive.';
  }
  if (phase === 'opening') {
    return `Waiting for ${serverName}. Its drive may be waking up.`;
  }
  if (isCasting) {
    return 'Waiting for the display to load the video.';
  }
  return link === 'home' && stream?.method === 'transcode'
    ? `${serverName} is converting this video for your phone.`
    : 'The connection is slow. Loading more of the video.';
}
