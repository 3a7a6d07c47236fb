import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { closeAllSheets } from '../../overlays/sheets';
import { SheetSlot } from '../../overlays/SheetSlot';
import { currentIndexOf } from '../../playback/audio/queue';
import { layout, space } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { formatCount, joinFacts } from '../../utils/formatText';
import { DraggableList } from '../ui/DraggableList';
import { borrowFocus } from '../ui/screenReaderFocus';
import { Txt } from '../ui/Txt';
import { QueueRow, useQueueRowHeight } from './QueueRow';

const keyOf = entry => entry.key;

const renderRow = ({ item, drag, isActive }) => (
  <QueueRow entry={item} onDrag={drag} isLifted={isActive} />
);

function summaryOf(queue) {
  const toCome = queue.entries.slice(currentIndexOf(queue) + 1);
  const totalSec = toCome.reduce((sum, { item }) => sum + item.durationSec, 0);
  return toCome.length === 0
    ? 'Nothing after this'
    : joinFacts(
        `${formatCount(toCome.length, 'track')} to come`,
        formatDuration(totalSec),
      );
}

function QueueHeading() {
  const heading = useRef(null);
  useEffect(() => borrowFocus(heading.current), []);
  return (
    <View style={styles.heading}>
      <Txt ref={heading} role="heading" variant="headingSmall">
        Queue
      </Txt>
      <Txt variant="supporting" color="textMuted">
        {useMusic(summaryOf)}
      </Txt>
    </View>
  );
}

/** The whole queue, opened at the current track. */
export function QueueSheet() {
  const { music } = useServices();
  const slot = useContext(SheetSlot);
  const screen = useWindowDimensions();
  const entries = useMusic(now => now.entries);
  const rowHeight = useQueueRowHeight();
  const height = Math.min(entries.length * rowHeight, screen.height);
  const [firstIndex] = useState(() => {
    const rowsInView = Math.floor((screen.height * 0.6) / rowHeight);
    const lastStart = Math.max(0, entries.length - rowsInView);
    return Math.min(currentIndexOf(music.state.get()), lastStart);
  });

  useEffect(() => slot.setIsScrollable(true), [slot]);
  useEffect(() => {
    if (entries.length === 0) {
      closeAllSheets();
    }
  }, [entries]);

  return (
    <>
      <QueueHeading />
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
