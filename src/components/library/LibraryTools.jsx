import ListFilter from 'lucide-react-native/icons/list-filter';
import { aboutKind } from '../../../contract/kinds';
import { formatCount } from '../../../contract/wording/formatText';
import { activeFiltersOf, sortsOf } from '../../lib/libraryQuery';
import { openSheet } from '../../stores/sheets';
import { LibraryFilterSheet } from './LibraryFilterSheet';
import { LayoutSwitch, SortButton, ToolButton, ToolRow } from './ToolRow';

/** A segment's count, Sort, Filter and grid or list switch, over the filters that are on. */
export function LibraryTools({ segment, choices, firstPage }) {
  const { selection, change } = choices;
  const { name, plural } = aboutKind(segment.kind);
  const filters = activeFiltersOf(selection);
  const total = firstPage.data?.total;
  if (!total && !firstPage.isLoading && filters.length === 0) {
    return null;
  }

  const chooseFilters = () => openSheet(LibraryFilterSheet, { segment });

  return (
    <ToolRow
      count={total === undefined ? '' : formatCount(total, name, plural)}
      filters={filters}
      onRemoveFilter={filter => change({ [filter]: undefined })}
    >
      <SortButton options={sortsOf(segment.kind)} choices={choices} />
      <ToolButton icon={ListFilter} label="Filter" onPress={chooseFilters} />
      <LayoutSwitch choices={choices} />
    </ToolRow>
  );
}
