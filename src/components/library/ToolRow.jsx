import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Txt } from '../ui/Txt';

export function ToolButton(buttonProps) {
  return <Button variant="plain" style={styles.tool} {...buttonProps} />;
}

/** A list's `count` beside its tools, over the `filters` (`{ name, label }`) that are on. */
export function ToolRow({ count, filters, onRemoveFilter, children }) {
  return (
    <>
      <View style={styles.tools}>
        <Txt variant="overline" color="textHint" style={styles.count}>
          {count}
        </Txt>
        {children}
      </View>
      {filters.length > 0 && (
        <ChipGroup style={styles.filters}>
          {filters.map(({ name, label }) => (
            <Chip
              key={name}
              removable
              label={label}
              onPress={() => onRemoveFilter(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: layout.pageEdge,
    paddingRight: layout.pageEdge - space.md,
    paddingVertical: space.xxs,
  },
  count: { flexGrow: 1, flexBasis: 72 },
  tool: { gap: space.xs, paddingHorizontal: space.sm },
  filters: { paddingHorizontal: layout.pageEdge, paddingBottom: space.md },
});
