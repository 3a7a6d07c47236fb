import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

/** Pictures of every shape are this wide, so that the names line up. */
export const PICTURE_WIDTH = 64;

/**
 * A row about a download itself, such as its size or progress. An `ItemRow` is
 * about the item.
 */
export function DownloadRow({
  item,
  name,
  caption,
  captionColor = 'textMuted',
  mark,
  trailing,
  children,
  ...pressProps
}) {
  return (
    <View style={styles.row}>
      <Press feedback="row" style={styles.main} {...pressProps}>
        <Artwork item={item} width={PICTURE_WIDTH} radius={radius.thumbnail} />
        <View style={styles.words}>
          <Txt variant="itemName" numberOfLines={2}>
            {name}
          </Txt>
          <Txt variant="supporting" color={captionColor}>
            {caption}
          </Txt>
          {children}
        </View>
        {mark}
      </Press>
      {trailing}
    </View>
  );
}

const LINE = { flexDirection: 'row', alignItems: 'center' };

const styles = StyleSheet.create({
  row: { ...LINE, paddingLeft: layout.pageEdge, paddingRight: space.sm },
  main: { ...LINE, flex: 1, gap: 14, paddingVertical: space.sm },
  words: { flex: 1, gap: space.hair },
});
