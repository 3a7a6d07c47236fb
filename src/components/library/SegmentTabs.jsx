import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

function Tab({ label, isChosen, onPress }) {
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

/**
 * The tabs within a Library segment, one for each of `options`
 * (`{ value, label }`). Children are drawn at the end of the row.
 */
export function SegmentTabs({ label, options, value, onChange, children }) {
  return (
    <View style={[styles.row, children && styles.ended]}>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => (
          <Tab
            key={option.value}
            label={option.label}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
  },
  ended: { paddingRight: layout.pageEdge },
  tabs: { gap: space.xl, paddingHorizontal: layout.pageEdge },
  tab: {
    minHeight: layout.minTarget,
    minWidth: layout.minTarget,
    justifyContent: 'center',
    gap: space.xxs,
  },
  underline: { height: 2, borderRadius: radius.pill },
});
