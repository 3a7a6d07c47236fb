import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { PlaceRow } from './PlaceRow';

/** Offers each of the data folders below the one that was chosen. */
export function PlacesSheet({ places, onRead }) {
  return (
    <Sheet
      title="Choose a library"
      subtitle="That folder holds several. You can import the others afterwards."
    >
      <Panel>
        {places.map(place => (
          <PlaceRow key={place.path} place={place} onRead={onRead} />
        ))}
      </Panel>
    </Sheet>
  );
}
