import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { subscriptionFactsOf } from './describeSubscription';
import { SourceSummary } from './SourceSummary';
import { SubscriptionSheet } from './SubscriptionSheet';
import { useOpenSubscription } from './useOpenSubscription';
import { useSubscriptionActions } from './useSubscriptionActions';

export function SubscriptionRow({ subscription }) {
  const { title, type, item, error } = subscription;
  const { profile } = useSession();
  const open = useOpenSubscription();
  const actions = useSubscriptionActions();
  const [isAsking, setIsAsking] = useState(false);
  const isRefreshing = isAsking || subscription.isRefreshing;
  const facts = subscriptionFactsOf({ ...subscription, isRefreshing });

  async function refresh() {
    setIsAsking(true);
    await actions.refresh(subscription);
    setIsAsking(false);
  }

  const showActions = () =>
    openSheet(SubscriptionSheet, {
      subscription,
      onRefresh: refresh,
      onRemove: () => actions.remove(subscription),
    });

  return (
    <View>
      <View style={styles.row}>
        <Press
          feedback="row"
          label={joinSpoken(title, facts)}
          onPress={() => open(subscription)}
          style={styles.main}
        >
          <SourceSummary
            type={type}
            title={title}
            artworkUrl={item?.artworkUrl}
            facts={facts}
          />
        </Press>
        {profile?.isOwner && (
          <IconButton
            icon={EllipsisVertical}
            color="textHint"
            label={`More for ${title}`}
            onPress={showActions}
          />
        )}
      </View>
      <ErrorText message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  main: { flex: 1 },
  error: { marginTop: space.xs },
});
