import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../lib/itemKinds';
import { activeFiltersOf, sortsOf } from '../../lib/libraryQuery';
import { ChoiceSheet } from '../../overlays/ChoiceSheet';
import { LibraryFilterSheet } from '../../overlays/LibraryFilterSheet';
import { openSheet } from '../../overlays/sheets';
import { layout, space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';

/** A segment's count, Sort, Filter and grid or list switch, over the filters that are on. */
export function LibraryTools({ segment, choices, total }) {
  const { sort, isList, selection, change } = choices;
  const { name, plural } = aboutKind(segment.kind);
  const filters = activeFiltersOf(selection);

  const chooseSort = () =>
    openSheet(ChoiceSheet, {
      title: 'Sort by',
      options: sortsOf(segment.kind),
      value: sort,
      onChoose: chosen => change({ sort: chosen }),
    });
  const chooseFilters = () => openSheet(LibraryFilterSheet, { segment });

  return (
    <>
      <View style={styles.tools}>
        <Txt variant="overline" color="textHint" style={styles.count}>
          {total === undefined ? '' : formatCount(total, name, plural)}
        </Txt>
        <Button
          variant="plain"
          icon={ArrowUpDown}
          label="Sort"
          onPress={chooseSort}
          style={styles.tool}
        />
        <Button
          variant="plain"
          icon={ListFilter}
          label="Filter"
          onPress={chooseFilters}
          style={styles.tool}
        />
        <IconButton
          icon={isList ? LayoutGrid : List}
          color="brand"
          label={isList ? 'Show as grid' : 'Show as list'}
          onPress={() => change({ isList: !isList })}
        />
      </View>
      {filters.length > 0 && (
        <ChipGroup style={styles.filters}>
          {filters.map(filter => (
            <Chip
              key={filter.name}
              removable
              label={filter.label}
              onPress={() => change({ [filter.name]: undefined })}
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
