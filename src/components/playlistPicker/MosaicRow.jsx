import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { layout, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { Mosaic } from './Mosaic';

/** A playlist in a list: its mosaic, `name` and `caption`, then any children. */
export function MosaicRow({
  covers,
  icon,
  name,
  caption,
  isInSheet = false,
  children,
  ...pressProps
}) {
  return (
    <Press
      feedback="row"
      label={joinSpoken(name, caption)}
      style={[styles.row, !isInSheet && styles.onPage]}
      {...pressProps}
    >
      <Mosaic covers={covers} icon={icon} size={isInSheet ? 48 : 64} />
      <View style={styles.words}>
        <Txt variant="itemName" numberOfLines={2}>
          {name}
        </Txt>
        {Boolean(caption) && (
          <Txt variant="supporting" color="textMuted" numberOfLines={2}>
            {caption}
          </Txt>
        )}
      </View>
      {children}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: space.xs,
  },
  onPage: { paddingHorizontal: layout.pageEdge },
  words: { flex: 1, gap: space.hair },
});
