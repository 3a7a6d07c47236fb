import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/ApiError';
import { subscribeFromDirectory } from '../../api/subscriptions';
import { useServices } from '../../hooks/useServices';
import { layout, space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SourceSummary } from './SourceSummary';

/** A podcast that a search found. The sheet stays open, so several can be added. */
export function DirectoryResult({ result }) {
  const { title, author, artworkUrl, feedUrl } = result;
  const { client, views } = useServices();
  const [{ isAdding, isSubscribed, error }, setStanding] = useState({
    isSubscribed: result.isSubscribed,
  });

  async function subscribe() {
    setStanding({ isAdding: true });
    try {
      await subscribeFromDirectory(client, feedUrl);
      setStanding({ isSubscribed: true });
      views.invalidate();
    } catch (refusal) {
      setStanding({ error: describeError(refusal) });
    }
  }

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <SourceSummary
          type="podcast"
          title={title}
          artworkUrl={artworkUrl}
          facts={author}
          style={styles.main}
        />
        {isAdding || isSubscribed ? (
          <View
            accessible
            role="status"
            aria-label={`${
              isAdding ? 'Subscribing' : 'Subscribed'
            } to ${title}`}
            style={styles.mark}
          >
            {isAdding ? (
              <Dots decorative />
            ) : (
              <Icon icon={Check} color="textMuted" />
            )}
          </View>
        ) : (
          <IconButton
            icon={Plus}
            color="brand"
            label={`Subscribe to ${title}`}
            onPress={subscribe}
          />
        )}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1 },
  mark: { width: layout.minTarget, alignItems: 'center' },
});
