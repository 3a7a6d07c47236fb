import { useProfileValue } from '../../hooks/useProfileValue';
import { ShelfTabs } from '../library/ShelfTabs';
import { Albums } from './Albums';
import { Timeline } from './Timeline';
import { useTimeline } from './useTimeline';

const SHELVES = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'albums', label: 'Albums' },
];

function AllPhotos({ header }) {
  return <Timeline timeline={useTimeline()} header={header} />;
}

/** The Library's photos, by day or by folder. */
export function PhotosSegment({ header }) {
  const [shelf, chooseShelf] = useProfileValue('photoShelf', 'timeline');
  const Shelf = shelf === 'albums' ? Albums : AllPhotos;
  return (
    <Shelf
      header={
        <>
          {header}
          <ShelfTabs
            label="Photos"
            options={SHELVES}
            value={shelf}
            onChange={chooseShelf}
          />
        </>
      }
    />
  );
}
