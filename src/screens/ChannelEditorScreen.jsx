import { fetchChannel } from '../api/channels';
import { ChannelForm } from '../components/channels/editor/ChannelForm';
import { Page } from '../components/nav/Page';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';

/** Edits the channel with `channelId`, or makes a new one, which may start from a `draft`. */
export default function ChannelEditorScreen({ route }) {
  const { channelId, draft = {} } = route.params ?? {};
  const saved = useServerView(
    `channel:${channelId}`,
    (client, signal) => fetchChannel(client, channelId, { signal }),
    { enabled: Boolean(channelId), keep: false },
  );
  const channel = channelId ? saved.data : draft;

  return channel ? (
    <ChannelForm channel={channel} />
  ) : (
    <Page title="Edit channel">
      <ViewStates view={saved} padded />
    </Page>
  );
}
