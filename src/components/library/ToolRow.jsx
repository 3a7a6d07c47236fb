import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useTextScale';
import { openSheet } from '../../stores/sheets';
import { layout, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';

/** With large text it is only its icon, so that the tools keep to one line. */
export function ToolButton(buttonProps) {
  return useHasLargeText() ? (
    <IconButton color="brand" {...buttonProps} />
  ) : (
    <Button variant="plain" style={styles.tool} {...buttonProps} />
  );
}

/** Offers `options` as the sort of a `useLibraryChoices`. */
export function SortButton({ options, choices: { sort, change } }) {
  const choose = () =>
    openSheet(ChoiceSheet, {
      title: 'Sort by',
      options,
      value: sort,
      onChoose: chosen => change({ sort: chosen }),
    });
  return <ToolButton icon={ArrowUpDown} label="Sort" onPress={choose} />;
}

/** Switches a `useLibraryChoices` between grid and list. */
export function LayoutSwitch({ choices: { isList, change } }) {
  return (
    <IconButton
      icon={isList ? LayoutGrid : List}
      color="brand"
      label={isList ? 'Show as grid' : 'Show as list'}
      onPress={() => change({ isList: !isList })}
    />
  );
}

/** A list's `count` beside its tools, over the `filters` (`{ name, label }`) that are on. */
export function ToolRow({ count, filters = [], onRemoveFilter, children }) {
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
    minHeight: layout.barHeight,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: layout.pageEdge,
    paddingRight: layout.pageEdge - space.md,
    paddingVertical: space.xxs,
  },
  count: { flexGrow: 1, flexBasis: 64 },
  tool: { gap: space.xs, paddingHorizontal: space.sm },
  filters: { paddingHorizontal: layout.pageEdge, paddingBottom: space.md },
});
