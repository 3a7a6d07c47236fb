import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';

/**
 * A small pill that fills when `selected`. A `removable` one carries a cross,
 * and one without `onPress` is only a label.
 */
export function Chip({
  label,
  icon,
  selected,
  removable = false,
  onPress,
  ...pressProps
}) {
  const { colors } = useTheme();
  const ink = selected ? 'onBrand' : 'textMain';
  const restingFill = removable ? colors.brandWash : colors.raised;
  const surface = {
    backgroundColor: selected ? colors.brand : restingFill,
    borderColor: selected ? colors.brand : colors.divider,
  };
  const pill = (
    <View style={[styles.pill, surface]}>
      {icon && <Icon icon={icon} size={iconSize.small} color={ink} />}
      <Txt
        variant="tileName"
        color={ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Txt>
      {removable && <Icon icon={X} size={iconSize.small} color={ink} />}
    </View>
  );

  if (!onPress) {
    return <View style={styles.target}>{pill}</View>;
  }
  return (
    <Press
      label={removable ? `Remove ${label}` : label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}
      {...pressProps}
    >
      {pill}
    </Press>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTarget,
    minWidth: layout.minTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
