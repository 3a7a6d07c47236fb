import { fetchChannel } from '../api/channels';
import { ChannelForm } from '../components/channels/editor/ChannelForm';
import { NEW_CHANNEL } from '../components/channels/editor/channelForm';
import { Page } from '../components/nav/Page';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';

export default function ChannelEditorScreen({ route }) {
  const channelId = route.params?.channelId;
  const saved = useServerView(
    `channel:${channelId}`,
    (client, signal) => fetchChannel(client, channelId, { signal }),
    { enabled: Boolean(channelId), keep: false },
  );
  const channel = channelId ? saved.data : NEW_CHANNEL;

  return channel ? (
    <ChannelForm channel={channel} />
  ) : (
    <Page title="Edit channel">
      <ViewStates view={saved} padded />
    </Page>
  );
}
