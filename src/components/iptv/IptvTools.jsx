import { formatCount } from '../../../contract/wording/formatText';
import { LayoutSwitch, SortButton, ToolRow } from '../library/ToolRow';

const SORTS = [
  { value: 'playlist', label: 'Playlist', reason: "In the provider's order" },
  { value: 'number', label: 'Number', reason: 'Lowest first' },
  { value: 'name', label: 'Name', reason: 'A to Z' },
];

/** The count, Sort and the grid or list switch. `total` is undefined until it is known. */
export function IptvTools({ total, choices }) {
  if (total === 0) {
    return null;
  }
  return (
    <ToolRow count={total && formatCount(total, 'channel')}>
      <SortButton options={SORTS} choices={choices} />
      <LayoutSwitch choices={choices} />
    </ToolRow>
  );
}
