import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

function ShelfTab({ label, isChosen, onPress }) {
  const { colors } = useTheme();
  return (
    <Press
      role="tab"
      feedback="row"
      label={label}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.tab}
    >
      <Txt
        variant="headingSmall"
        color={isChosen ? 'textMain' : 'textHint'}
        compact
      >
        {label}
      </Txt>
      <View
        style={[
          styles.underline,
          isChosen && { backgroundColor: colors.brand },
        ]}
      />
    </Press>
  );
}

/** The ways to look at one segment, as `options` (`{ value, label }`). Children end the row. */
export function ShelfTabs({ label, options, value, onChange, children }) {
  return (
    <View style={styles.row}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map(option => (
          <ShelfTab
            key={option.value}
            label={option.label}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: layout.pageEdge,
  },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
  },
  tab: {
    minHeight: layout.minTarget,
    justifyContent: 'center',
    gap: space.xxs,
  },
  underline: { height: 2, borderRadius: radius.pill },
});
