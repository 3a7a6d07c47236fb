import { useState } from 'react';
import { useTimeline } from '../components/photos/useTimeline';
import { usePagedPhotos } from '../components/photos/viewer/usePagedPhotos';
import { Viewer } from '../components/photos/viewer/Viewer';
import { useLibraryItems } from '../hooks/useLibraryItems';

function OfTimeline({ opened, ...viewerProps }) {
  const pages = useTimeline(opened.album, opened.index);
  const photos = usePagedPhotos(pages, opened, viewerProps.index);
  return <Viewer photos={photos} {...viewerProps} />;
}

function OfLibrary({ opened, ...viewerProps }) {
  const pages = useLibraryItems(opened.libraryQuery, opened.index);
  const photos = usePagedPhotos(pages, opened, viewerProps.index);
  return <Viewer photos={photos} {...viewerProps} />;
}

function OfList({ opened: { items }, ...viewerProps }) {
  const photos = { total: items.length, itemAt: index => items[index] };
  return <Viewer photos={photos} {...viewerProps} />;
}

function sourceOf({ items, libraryQuery }) {
  if (items) {
    return OfList;
  }
  return libraryQuery ? OfLibrary : OfTimeline;
}

/**
 * Opens at `index` of `items`, of a `libraryQuery` or of the timeline (of `album`,
 * if given). `item` is the photo that was tapped, and `isSlideshow` starts it playing.
 */
export default function PhotoViewerScreen({ route: { params } }) {
  const [index, setIndex] = useState(params.index);
  const Source = sourceOf(params);
  return (
    <Source
      opened={params}
      index={index}
      onPage={setIndex}
      isSlideshow={params.isSlideshow}
    />
  );
}
