import { StyleSheet, View } from 'react-native';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { layout, radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { useIsNarrow } from './useIsNarrow';

/** The row of `MenuButton`s at the foot of a player. */
export function MenuButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

/**
 * An icon with its `label` and `value`. A narrow screen has room for `shortLabel`
 * only. The icon is filled while the button `isOn`.
 */
export function MenuButton({
  icon,
  label,
  shortLabel = label,
  value,
  spokenLabel = joinSpoken(label, value),
  isOn = false,
  isIconOnly = false,
  ...pressProps
}) {
  const isNarrow = useIsNarrow();
  return (
    <Press
      label={spokenLabel}
      style={[styles.button, isNarrow && styles.stacked]}
      {...pressProps}
    >
      <Icon icon={icon} filled={isOn} color={isOn ? 'brand' : 'textMain'} />
      {!isIconOnly && (
        <Txt
          variant={isNarrow ? 'caption' : 'tileName'}
          numberOfLines={1}
          compact
        >
          {isNarrow ? shortLabel : joinFacts(label, value)}
        </Txt>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  button: {
    minWidth: layout.minTarget,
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
