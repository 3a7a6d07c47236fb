import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { countItems } from '../../lib/countItems';
import { currentIndexOf } from '../../playback/audio/queue';
import { layout, space } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { DraggableList } from '../ui/DraggableList';
import { Txt } from '../ui/Txt';
import { QueueRow, useQueueRowHeight } from './QueueRow';

const keyOf = entry => entry.key;

const renderRow = ({ item, drag, isActive }) => (
  <QueueRow entry={item} onLift={drag} isLifted={isActive} />
);

function summaryOf(queue) {
  const toCome = queue.entries
    .slice(currentIndexOf(queue) + 1)
    .map(entry => entry.item);
  const totalSec = toCome.reduce((sum, item) => sum + item.durationSec, 0);
  return toCome.length === 0
    ? 'Nothing after this'
    : joinFacts(`${countItems(toCome)} to come`, formatDuration(totalSec));
}

/**
 * The whole queue under its heading, opened at the current track. `screenShare`
 * is about how much of the screen's height its rows can have.
 */
export function Queue({ screenShare, headingRef }) {
  const { music } = useServices();
  const screen = useWindowDimensions();
  const entries = useMusic(now => now.entries);
  const summary = useMusic(summaryOf);
  const rowHeight = useQueueRowHeight();
  const height = Math.min(entries.length * rowHeight, screen.height);
  const [firstIndex] = useState(() => {
    const rowsInView = Math.floor((screen.height * screenShare) / rowHeight);
    const lastStart = Math.max(0, entries.length - rowsInView);
    return Math.min(currentIndexOf(music.state.get()), lastStart);
  });

  return (
    <>
      <View style={styles.heading}>
        <Txt ref={headingRef} role="heading" variant="headingSmall">
          Queue
        </Txt>
        <Txt variant="supporting" color="textMuted">
          {summary}
        </Txt>
      </View>
      <DraggableList
        data={entries}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialScrollIndex={firstIndex}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        onDragEnd={({ data, to }) => music.move(data[to].key, to)}
        containerStyle={[styles.list, { height }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: space.hair,
    paddingHorizontal: layout.sheetEdge,
    paddingBottom: space.sm,
  },
  list: { flexShrink: 1, marginBottom: space.md },
});
