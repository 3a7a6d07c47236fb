import { useProfileValue } from '../../hooks/useProfileValue';
import { LibrarySegment } from './LibrarySegment';
import { ShelfTabs } from './ShelfTabs';

/**
 * A segment with a tab for each of its `shelves`, which are segments themselves.
 * The profile's choice is kept under `choiceName`. Children end the row of tabs.
 */
export function ShelvedSegment({
  label,
  shelves,
  choiceName,
  header,
  children,
}) {
  const [chosenKind, chooseKind] = useProfileValue(choiceName);
  const shelf = shelves.find(({ kind }) => kind === chosenKind) ?? shelves[0];
  const options = shelves.map(each => ({
    value: each.kind,
    label: each.label,
  }));

  return (
    <LibrarySegment
      key={shelf.kind}
      segment={shelf}
      header={
        <>
          {header}
          <ShelfTabs
            label={label}
            options={options}
            value={shelf.kind}
            onChange={chooseKind}
          >
            {children}
          </ShelfTabs>
        </>
      }
    />
  );
}
