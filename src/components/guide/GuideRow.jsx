import dayjs from 'dayjs';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/tokens';
import { GapCell } from './GapCell';
import { GuideCell } from './GuideCell';
import { cellsOf, xOf } from './guideGeometry';
import { useLiveRow } from './useLiveRow';

/** The cells of one row that lie between `fromX` and `toX`. */
export const GuideRow = memo(function Cells({ fromX, toX, ...cellProps }) {
  const { row, grid, scrollX } = cellProps;
  const { slots, nowMs } = useLiveRow(row, cellProps.nowMs);
  const cells = useMemo(() => cellsOf(slots, grid), [slots, grid]);
  const nearCells = cells.filter(
    ({ left, width }) => left < toX && left + width > fromX,
  );
  const firstStart = row.slots[0]?.start ?? grid.toMs;
  const offAirWidth = xOf(firstStart, grid);
  // The time before a channel was made needs no name.
  const isYetToStart = dayjs(firstStart).isAfter(nowMs);

  return (
    <View style={{ height: grid.rowHeight }}>
      {isYetToStart && offAirWidth >= layout.minTarget && (
        <GapCell
          title="Off air"
          left={0}
          width={offAirWidth}
          scrollX={scrollX}
        />
      )}
      {nearCells.map(cell => (
        <GuideCell key={cell.left} cell={cell} {...cellProps} nowMs={nowMs} />
      ))}
    </View>
  );
});
