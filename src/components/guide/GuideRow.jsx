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
  const offAirWidth = xOf(row.slots[0]?.start ?? grid.toMs, grid);

  return (
    <View style={{ height: grid.rowHeight }}>
      {offAirWidth >= layout.minTarget && (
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
