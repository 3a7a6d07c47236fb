import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { Ground } from '../nav/Ground';
import { useScrollToTopRequest } from '../nav/scrollToTop';
import { useContentInsets } from '../nav/useContentInsets';
import { usePullToRefresh } from '../nav/usePullToRefresh';
import { FloatingHeader } from './FloatingHeader';

/**
 * A tab that is one long list, under `header`. Children float over it, `listRef`
 * receives the FlashList, a `bar` replaces the floating header, and the remaining
 * props are the list's.
 */
export function TabListPage({
  listRef,
  bar = <FloatingHeader />,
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
      {bar}
      <FlashList
        ref={list}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
        ListHeaderComponent={header}
        {...listProps}
      />
      {children}
    </Ground>
  );
}
