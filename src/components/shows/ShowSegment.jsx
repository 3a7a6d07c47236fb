import { useProfileValue } from '../../hooks/useProfileValue';
import { LibrarySegment } from '../library/LibrarySegment';
import { ShelfTabs } from '../library/ShelfTabs';

const SHELVES_OF_SEGMENT = {
  podcast: [
    { label: 'Shows', kind: 'podcast', defaultSort: 'title' },
    {
      label: 'Episodes',
      kind: 'podcastEpisode',
      defaultSort: 'added',
      startsAsList: true,
    },
  ],
  youtube: [
    { label: 'Videos', kind: 'youtube', defaultSort: 'added' },
    { label: 'By channel', kind: 'youtubeChannel', defaultSort: 'title' },
  ],
};

/** The Library's podcasts or YouTube: the shows themselves, or all that they have put out. */
export function ShowSegment({ segment, header }) {
  const shelves = SHELVES_OF_SEGMENT[segment.kind];
  const [chosenKind, chooseKind] = useProfileValue(`${segment.kind}Shelf`);
  const shelf = shelves.find(({ kind }) => kind === chosenKind) ?? shelves[0];

  return (
    <LibrarySegment
      key={shelf.kind}
      segment={shelf}
      header={
        <>
          {header}
          <ShelfTabs
            label={segment.label}
            options={shelves.map(({ kind, label }) => ({ value: kind, label }))}
            value={shelf.kind}
            onChange={chooseKind}
          />
        </>
      }
    />
  );
}
