import { useState } from 'react';
import { useTimelinePhotos } from '../components/photos/viewer/useTimelinePhotos';
import { Viewer } from '../components/photos/viewer/Viewer';

function OfTimeline({ opened, ...viewerProps }) {
  const photos = useTimelinePhotos(opened, viewerProps.index);
  return <Viewer photos={photos} {...viewerProps} />;
}

function OfList({ opened: { items }, ...viewerProps }) {
  const photos = { total: items.length, itemAt: index => items[index] };
  return <Viewer photos={photos} {...viewerProps} />;
}

/**
 * Opens at `index`, either of `items` or of the timeline (of `album`, if given),
 * where `item` is the photo that was tapped. `isSlideshow` starts it playing.
 */
export default function PhotoViewerScreen({ route: { params } }) {
  const [index, setIndex] = useState(params.index);
  const Source = params.items ? OfList : OfTimeline;
  return (
    <Source
      opened={params}
      index={index}
      onPage={setIndex}
      isSlideshow={params.isSlideshow}
    />
  );
}
