import { Button } from './Button';

/** Loads the next page of a `usePagedView`, for as long as there is one. */
export function LoadMoreButton({ view, label }) {
  return (
    view.hasMore && (
      <Button
        variant="plain"
        label={label}
        busy={view.isLoadingMore}
        onPress={view.loadMore}
      />
    )
  );
}
