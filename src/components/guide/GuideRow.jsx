import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/tokens';
import { GuideCell, OffAirCell } from './GuideCell';
import { cellsOf, xOf } from './guideGeometry';

/** The cells of one row that lie between `fromX` and `toX`. */
export const GuideRow = memo(function Cells({ fromX, toX, ...cellProps }) {
  const { row, grid, scrollX } = cellProps;
  const cells = useMemo(() => cellsOf(row.slots, grid), [row.slots, grid]);
  const nearCells = cells.filter(
    ({ left, width }) => left < toX && left + width > fromX,
  );
  const offAirWidth = xOf(row.slots[0]?.start ?? grid.toMs, grid);

  return (
    <View style={{ height: grid.rowHeight }}>
      {offAirWidth >= layout.minTarget && (
        <OffAirCell width={offAirWidth} scrollX={scrollX} />
      )}
      {nearCells.map(cell => (
        <GuideCell key={cell.left} cell={cell} {...cellProps} />
      ))}
    </View>
  );
});
