import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { FloatingHeader } from './FloatingHeader';
import { Ground } from './Ground';
import { useScrollToTopRequest } from './scrollToTop';
import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * A tab that is one long list, under `header`. Children float over it, `listRef`
 * receives the FlashList, and the remaining props are that list's.
 */
export function TabListPage({
  listRef,
  header,
  onRefresh,
  children,
  ...listProps
}) {
  const { top, bottom } = useContentInsets();
  const refreshControl = usePullToRefresh(onRefresh, top);
  const ownRef = useRef(null);
  const list = listRef ?? ownRef;
  useScrollToTopRequest(() =>
    list.current.scrollToOffset({ offset: 0, animated: true }),
  );

  return (
    <Ground>
      <FloatingHeader />
      <FlashList
        ref={list}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
        ListHeaderComponent={header}
        {...listProps}
      />
      {children}
    </Ground>
  );
}
