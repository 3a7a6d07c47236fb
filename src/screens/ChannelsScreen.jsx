import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { ChannelGuide } from '../components/channels/ChannelGuide';
import { OnNowList } from '../components/channels/OnNowList';
import { Button } from '../components/ui/Button';
import { TwoPartPill } from '../components/ui/TwoPartPill';
import { useProfileValue } from '../hooks/useProfileValue';
import { useSession } from '../hooks/useSession';
import { layout, space } from '../theme/tokens';

const VIEWS = [
  { value: 'now', label: 'On now' },
  { value: 'guide', label: 'Guide' },
];

export default function ChannelsScreen({ navigation }) {
  const { profile } = useSession();
  const [view, setView] = useProfileValue('channelsView', 'now');
  const tools = (
    <View style={styles.tools}>
      <TwoPartPill
        label="View"
        options={VIEWS}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {profile?.isOwner && (
        <Button
          variant="plain"
          icon={Plus}
          label="Create"
          aria-label="Create channel"
          onPress={() => navigation.navigate('ChannelEditor')}
        />
      )}
    </View>
  );

  return view === 'guide' ? (
    <ChannelGuide tools={tools} />
  ) : (
    <OnNowList tools={tools} />
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: layout.pageEdge,
    paddingVertical: space.md,
  },
  views: { flexGrow: 1, flexBasis: 160 },
});
