import { ShelvedSegment } from '../library/ShelvedSegment';
import { ClipsByDay } from './ClipsByDay';

const SHELVES = [
  { label: 'By day', kind: 'rawClip', id: 'days', Component: ClipsByDay },
  { label: 'All clips', kind: 'rawClip', defaultSort: 'title' },
];

/** The Library's camera clips: by shooting day, or in an order of the viewer's. */
export function StudioSegment({ header }) {
  return <ShelvedSegment label="Studio" shelves={SHELVES} header={header} />;
}
