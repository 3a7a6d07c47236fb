import { StyleSheet } from 'react-native';
import { iconSize, layout, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

// Wider than the usual captions, so that the icons stand evenly apart.
const COLUMN_WIDTH = 54;

/**
 * An `icon`, or a drawn `glyph`, over a one-word `caption` in Detail's action
 * row. Give `isOn` for one that toggles.
 */
export function DetailAction({
  icon,
  glyph,
  label,
  caption = label,
  isOn,
  filled,
  onPress,
}) {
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
      <Txt variant="caption" color={color} align="center" compact>
        {caption}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: COLUMN_WIDTH,
    minHeight: layout.controlHeight,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xxs,
  },
});
