import { useNavigation } from '@react-navigation/native';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';

const WHAT_THEY_ARE =
  'A channel plays part of your library round the clock, like television.';

export function NoChannels() {
  const { navigate } = useNavigation();
  const { profile } = useSession();
  const heading = { icon: Tv, title: 'No channels yet' };

  if (!profile?.isOwner) {
    const hint = `${WHAT_THEY_ARE} Ask the household's owner to make one.`;
    return <EmptyState {...heading} hint={hint} />;
  }
  return (
    <EmptyState
      {...heading}
      hint={WHAT_THEY_ARE}
      action={{
        label: 'Create channel',
        onPress: () => navigate('ChannelEditor'),
      }}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: space.xxl },
});
