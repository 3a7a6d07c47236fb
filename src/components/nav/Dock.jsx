import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Frosted } from '../ui/Frosted';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

// The names keep their size, since larger ones would not fit. iOS enlarges a
// tab while it is held.
function DockTab({ name, icon, isActive, onPress }) {
  const { colors } = useTheme();
  const ink = isActive ? 'brand' : 'textHint';
  return (
    <Press
      role="tab"
      label={name}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={iconSize.dock} color={ink} />
      <Txt
        variant="overline"
        color={ink}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {name}
      </Txt>
      <Disc size={4} fill={isActive ? colors.brand : undefined} />
    </Press>
  );
}

/** The capsule of tabs. A `leading` element, such as the mini player, sits at its left. */
export function Dock({ tabs, activeName, onPressTab, leading }) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + layout.dockBottom;

  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      <Gradient
        stops={[
          { color: colors.ground, opacity: 0 },
          { color: colors.ground, at: 0.5 },
        ]}
      />
      {leading}
      <Frosted role="tablist" aria-label="Sections" style={styles.capsule}>
        {tabs.map(({ name, icon }) => (
          <DockTab
            key={name}
            name={name}
            icon={icon}
            isActive={name === activeName}
            onPress={() => onPressTab(name)}
          />
        ))}
      </Frosted>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: layout.barEdge,
    pointerEvents: 'box-none',
  },
  capsule: {
    flex: 1,
    maxWidth: 480,
    height: layout.barHeight,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
  },
  // Each tab starts at its name's width, so that all fit beside the mini player.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.hair,
  },
});
