import { fetchChannelGuide } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';

/** A view of the `{ slots }` that make up a group. It reloads whenever the guide does. */
export function useGroupMembers(channel, group, { enabled } = {}) {
  const { start: from, end: to } = group ?? {};
  return useServerView(
    `channels:guide:group:${channel.id}:${from}:${to}`,
    (client, signal) =>
      fetchChannelGuide(client, channel.id, { from, to, signal }),
    { enabled, keep: false },
  );
}
