import { useChosenShelf } from '../../hooks/useLibraryChoices';
import { LibrarySegment } from './LibrarySegment';
import { ShelfTabs } from './ShelfTabs';

const idOf = shelf => shelf.id ?? shelf.kind;

/**
 * A segment with a tab for each of its `shelves`, which are segments themselves.
 * The first is of the segment's own kind, and shelves that share a kind differ
 * by `id`. Children end the row of tabs.
 */
export function ShelvedSegment({ label, shelves, header, children }) {
  const [chosenId, choose] = useChosenShelf(shelves[0].kind);
  const shelf = shelves.find(each => idOf(each) === chosenId) ?? shelves[0];
  const Shelf = shelf.Component ?? LibrarySegment;
  const options = shelves.map(each => ({
    value: idOf(each),
    label: each.label,
  }));

  return (
    <Shelf
      key={idOf(shelf)}
      segment={shelf}
      header={
        <>
          {header}
          <ShelfTabs
            label={label}
            options={options}
            value={idOf(shelf)}
            onChange={choose}
          >
            {children}
          </ShelfTabs>
        </>
      }
    />
  );
}
