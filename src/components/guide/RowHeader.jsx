import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ChannelLogo } from './ChannelLogo';
import { Line, TwoLines } from './Lines';

const LARGE_LOGO_SIZE = 44;
const BESIDE_NAME = layout.pageEdge + LARGE_LOGO_SIZE + space.md + space.sm;

function Stacked({ row }) {
  return (
    <View style={styles.stacked}>
      <View style={styles.marks}>
        <Txt variant="badge" color="textHint" compact>
          {row.number}
        </Txt>
        <ChannelLogo channel={row} size={30} />
      </View>
      <Line>{row.name}</Line>
    </View>
  );
}

function SideBySide({ row, width }) {
  return (
    <View style={styles.sideBySide}>
      <ChannelLogo channel={row} size={LARGE_LOGO_SIZE} />
      <View style={styles.words}>
        <Line
          variant="overline"
          color="textHint"
        >{`Channel ${row.number}`}</Line>
        <TwoLines
          variant="itemName"
          text={row.name}
          width={width - BESIDE_NAME}
        />
      </View>
    </View>
  );
}

/** A channel in the guide's pinned column. */
export function RowHeader({ row, grid, onPressRow }) {
  return (
    <Press
      feedback="row"
      label={`Watch ${row.name}`}
      onPress={() => onPressRow(row)}
      style={[styles.header, { height: grid.rowHeight }]}
    >
      {grid.isTablet ? (
        <SideBySide row={row} width={grid.columnWidth} />
      ) : (
        <Stacked row={row} />
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center' },
  stacked: {
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.xs,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: layout.pageEdge,
    paddingRight: space.sm,
  },
  words: { flex: 1 },
});
