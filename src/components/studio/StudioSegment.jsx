import { TabbedSegment } from '../library/TabbedSegment';
import { ClipsByDay } from './ClipsByDay';

const TABS = [
  { label: 'By day', kind: 'rawClip', id: 'days', Component: ClipsByDay },
  { label: 'All clips', kind: 'rawClip', defaultSort: 'title' },
];

/** The Library's camera clips: by shooting day, or in an order of the viewer's. */
export function StudioSegment({ header }) {
  return <TabbedSegment label="Studio" tabs={TABS} header={header} />;
}
