import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ChannelLogo } from './ChannelLogo';

function Stacked({ row }) {
  return (
    <View style={styles.stacked}>
      <View style={styles.marks}>
        <Txt variant="badge" color="textHint" compact>
          {row.number}
        </Txt>
        <ChannelLogo channel={row} size={30} />
      </View>
      <Txt variant="caption" numberOfLines={1} compact>
        {row.name}
      </Txt>
    </View>
  );
}

function SideBySide({ row }) {
  return (
    <View style={styles.sideBySide}>
      <ChannelLogo channel={row} size={44} />
      <View style={styles.words}>
        <Txt variant="overline" color="textHint" numberOfLines={1} compact>
          {`Channel ${row.number}`}
        </Txt>
        <Txt variant="itemName" numberOfLines={2} compact>
          {row.name}
        </Txt>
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
      {grid.isTablet ? <SideBySide row={row} /> : <Stacked row={row} />}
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
  words: { flex: 1, gap: space.hair },
});
