import { FlashList } from '@shopify/flash-list';
import { Ground } from './Ground';
import { PageBar } from './PageBar';
import { PageTitle } from './PageTitle';
import { useColumn } from './useColumn';
import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';
import { useTitleScroll } from './useTitleScroll';

/**
 * A pushed screen that is one long list. `header` is an element under the
 * title, and children float over the list. `listRef` receives the FlashList, and
 * the remaining props are that list's. On a tablet it is a column, unless `wide`.
 */
export function ListPage({
  overline,
  title,
  action,
  header,
  wide = false,
  listRef,
  onRefresh,
  children,
  ...listProps
}) {
  const { bottom } = useContentInsets();
  const column = useColumn();
  const { isTitleGone, scrollProps } = useTitleScroll();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <Ground>
      <PageBar title={title} showsTitle={isTitleGone} action={action} />
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...(!wide && column), paddingBottom: bottom }}
        {...scrollProps}
        {...listProps}
        ListHeaderComponent={
          <>
            <PageTitle overline={overline} title={title} />
            {header}
          </>
        }
      />
      {children}
    </Ground>
  );
}
