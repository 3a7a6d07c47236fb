import { TabbedSegment } from '../library/TabbedSegment';
import { Albums } from './Albums';
import { Timeline } from './Timeline';
import { useTimeline } from './useTimeline';

function WholeTimeline({ header }) {
  return <Timeline timeline={useTimeline()} header={header} />;
}

const TABS = [
  { label: 'Timeline', kind: 'photo', id: 'days', Component: WholeTimeline },
  { label: 'Albums', kind: 'photo', id: 'albums', Component: Albums },
  { label: 'All photos', kind: 'photo', defaultSort: 'added' },
];

/** The Library's photos: by day, by folder, or in an order of the viewer's. */
export function PhotosSegment({ header }) {
  return <TabbedSegment label="Photos" tabs={TABS} header={header} />;
}
