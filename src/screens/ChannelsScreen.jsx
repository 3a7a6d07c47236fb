import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { ChannelGuide } from '../components/channels/ChannelGuide';
import { OnNowList } from '../components/channels/OnNowList';
import { CHANNEL_VIEWS } from '../components/guide/channelViews';
import { ToolButton } from '../components/library/ToolRow';
import { TwoPartPill } from '../components/ui/TwoPartPill';
import { useProfileValue } from '../hooks/useProfileValue';
import { useSession } from '../hooks/useSession';
import { layout, space } from '../theme/tokens';

export default function ChannelsScreen({ navigation }) {
  const { profile, link } = useSession();
  const [view, setView] = useProfileValue('channelsView', 'now');
  const tools = (
    <View style={styles.tools}>
      <TwoPartPill
        label="View"
        options={CHANNEL_VIEWS}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {profile?.isOwner && (
        <ToolButton
          icon={Plus}
          label="Create"
          aria-label="Create channel"
          disabled={link === 'offline'}
          onPress={() => navigation.navigate('ChannelEditor')}
        />
      )}
    </View>
  );

  return view === 'guide' ? (
    <ChannelGuide tools={tools} onShowCards={() => setView('now')} />
  ) : (
    <OnNowList tools={tools} />
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: layout.pageEdge,
    paddingVertical: space.md,
  },
  views: { flexGrow: 1, flexBasis: 160, maxWidth: layout.formMaxWidth },
});
