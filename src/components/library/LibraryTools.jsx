import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { aboutKind } from '../../lib/itemKinds';
import { activeFiltersOf, sortsOf } from '../../lib/libraryQuery';
import { ChoiceSheet } from '../../overlays/ChoiceSheet';
import { LibraryFilterSheet } from '../../overlays/LibraryFilterSheet';
import { openSheet } from '../../overlays/sheets';
import { formatCount } from '../../utils/formatText';
import { IconButton } from '../ui/IconButton';
import { ToolButton, ToolRow } from './ToolRow';

/** A segment's count, Sort, Filter and grid or list switch, over the filters that are on. */
export function LibraryTools({ segment, choices, total }) {
  const { sort, isList, selection, change } = choices;
  const { name, plural } = aboutKind(segment.kind);
  const filters = activeFiltersOf(selection);
  if (total === 0 && filters.length === 0) {
    return null;
  }

  const chooseSort = () =>
    openSheet(ChoiceSheet, {
      title: 'Sort by',
      options: sortsOf(segment.kind),
      value: sort,
      onChoose: chosen => change({ sort: chosen }),
    });
  const chooseFilters = () => openSheet(LibraryFilterSheet, { segment });

  return (
    <ToolRow
      count={total === undefined ? '' : formatCount(total, name, plural)}
      filters={filters}
      onRemoveFilter={filter => change({ [filter]: undefined })}
    >
      <ToolButton icon={ArrowUpDown} label="Sort" onPress={chooseSort} />
      <ToolButton icon={ListFilter} label="Filter" onPress={chooseFilters} />
      <IconButton
        icon={isList ? LayoutGrid : List}
        color="brand"
        label={isList ? 'Show as grid' : 'Show as list'}
        onPress={() => change({ isList: !isList })}
      />
    </ToolRow>
  );
}
