import { StyleSheet, View } from 'react-native';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { layout, radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { useIsNarrow } from './useIsNarrow';

/** The row of `MenuButton`s at the foot of a player. */
export function MenuButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** An icon with its `label` and `value`. A narrow screen has room for `shortLabel` only. */
export function MenuButton({
  icon,
  label,
  shortLabel = label,
  value,
  ...pressProps
}) {
  const isNarrow = useIsNarrow();
  return (
    <Press
      label={joinSpoken(label, value)}
      style={[styles.button, isNarrow && styles.stacked]}
      {...pressProps}
    >
      <Icon icon={icon} />
      <Txt
        variant={isNarrow ? 'caption' : 'tileName'}
        numberOfLines={1}
        compact
      >
        {isNarrow ? shortLabel : joinFacts(label, value)}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  button: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxs,
    // On Android, a tap on a view with no shape also reaches the picture.
    borderRadius: radius.card,
  },
  stacked: {
    flex: 1,
    minHeight: layout.barHeight,
    flexDirection: 'column',
    gap: space.xxs,
  },
});
