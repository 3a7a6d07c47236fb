import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { fetchClip } from '../../api/studio';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';
import { layout, space } from '../../theme/tokens';
import { formatCameraTime, formatDate } from '../../utils/formatDate';
import { formatClock } from '../../utils/formatDuration';
import { DetailFrame } from '../detail/DetailFrame';
import { Overview } from '../detail/Overview';
import { Panel } from '../ui/Panel';
import { Txt } from '../ui/Txt';
import { ValueRow } from '../ui/ValueRow';
import { ViewError } from '../ui/ViewError';
import { clipPanelsOf, WHILE_DEVELOPING_MS } from './clipFacts';
import { ClipNotice } from './ClipNotice';
import { ClipStill } from './ClipStill';
import { Filmstrip } from './Filmstrip';

const UNDER_WAY = ['waiting', 'developing'];

function ClipHeading({ item: { title, takenAt, durationSec } }) {
  return (
    <View style={styles.heading}>
      <Txt
        role="heading"
        variant="headingLarge"
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {title}
      </Txt>
      <Txt variant="supporting" color="textMuted">
        {joinFacts(
          takenAt && formatDate(takenAt),
          takenAt && formatCameraTime(takenAt),
          durationSec && formatClock(durationSec),
        )}
      </Txt>
    </View>
  );
}

function ClipPanels({ item, clip }) {
  return (
    <View style={styles.panels}>
      {clipPanelsOf(item, clip).map(({ title, facts }) => (
        <Panel key={title} title={title} style={styles.panel}>
          {facts.map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </Panel>
      ))}
    </View>
  );
}

/** Detail for a camera clip, from its loaded `view`. */
export function ClipDetail({ view }) {
  const item = view.data;
  const key = `clip:${item.id}`;
  const clipView = useServerView(key, (client, signal) =>
    fetchClip(client, item.id, { signal }),
  );
  const clip = clipView.data;
  useRefreshEvery(WHILE_DEVELOPING_MS, {
    prefix: key,
    isWanted: !clipView.error && UNDER_WAY.includes(clip?.state),
  });
  // If the server hasn't answered, the clip may still play from a download.
  const canPlay = clip ? clip.state === 'ready' : Boolean(clipView.error);

  return (
    <DetailFrame
      title={item.title}
      onRefresh={() => Promise.all([view.refresh(), clipView.refresh()])}
      header={
        <>
          <ClipStill
            item={item}
            isRaw={clip && clip.playsFrom !== 'original'}
            canPlay={canPlay}
          />
          <ClipHeading item={item} />
          <ViewError view={view.error ? view : { ...clipView, data: item }} />
          {canPlay && <Overview item={item} playable={item} />}
          {clip && !canPlay && <ClipNotice item={item} clipView={clipView} />}
          {clip?.filmstrip.length > 1 && (
            <Filmstrip item={item} pictures={clip.filmstrip} />
          )}
        </>
      }
      footer={!clipView.isLoading && <ClipPanels item={item} clip={clip} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: space.xxs,
    paddingTop: space.lg,
    paddingHorizontal: layout.pageEdge,
  },
  panel: { flexBasis: layout.rowMinWidth, flexGrow: 1, flexShrink: 1 },
  panels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xl,
    paddingTop: space.xxl,
    paddingHorizontal: layout.pageEdge,
  },
});
