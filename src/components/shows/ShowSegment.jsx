import { TabbedSegment } from '../library/TabbedSegment';

const TABS_OF_SEGMENT = {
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
  return (
    <TabbedSegment
      label={segment.label}
      tabs={TABS_OF_SEGMENT[segment.kind]}
      header={header}
    />
  );
}
