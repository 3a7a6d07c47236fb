import { StyleSheet } from 'react-native';
import { iconSize, layout, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

/** A labelled `icon`, or a drawn `glyph`, in Detail's action row. Give `isOn` for one that toggles. */
export function DetailAction({ icon, glyph, label, isOn, filled, onPress }) {
  const color = isOn ? 'brand' : 'textMuted';
  return (
    <Press
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      style={styles.action}
    >
      {glyph ?? (
        <Icon icon={icon} size={iconSize.dock} color={color} filled={filled} />
      )}
      <Txt variant="caption" color={color} align="center">
        {label}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: layout.minTarget,
    minHeight: layout.controlHeight,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.xxs,
  },
});
