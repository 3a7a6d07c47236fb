import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { isUnderWay } from '../../lib/describeDownload';
import { layout, space } from '../../theme/tokens';
import { SectionHeading } from '../ui/SectionHeading';
import { Txt } from '../ui/Txt';

function hintOf({ unfinished, waitReason, os }) {
  if (!unfinished.some(isUnderWay)) {
    return null;
  }
  if (waitReason) {
    return waitReason === 'cellular'
      ? 'Cellular downloads are off. You can turn them on in Settings.'
      : 'These carry on when your server is back.';
  }
  const mustStayOpen =
    os === 'ios' && unfinished.some(({ state }) => state === 'queued');
  return mustStayOpen
    ? 'Keep Porchlight open until all of these have started.'
    : null;
}

/** The heading over the unfinished downloads, with what they are waiting for. */
export function QueueHeading({ unfinished, waitReason, style }) {
  const { downloads, platform } = useServices();
  const hint = hintOf({ unfinished, waitReason, os: platform.os });
  const action = unfinished.some(isUnderWay)
    ? { label: 'Pause all', onPress: () => downloads.pause(unfinished) }
    : { label: 'Resume all', onPress: () => downloads.resume(unfinished) };

  return (
    <View style={style}>
      <SectionHeading
        title="In progress"
        action={unfinished.length > 1 ? action : undefined}
      />
      {hint && (
        <Txt variant="supporting" color="textMuted" style={styles.hint}>
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: layout.pageEdge, paddingTop: space.xxs },
});
