import { FlashList } from '@shopify/flash-list';
import { Ground } from './Ground';
import { PageBar, useTitleScroll } from './PageBar';
import { PageTitle } from './PageTitle';
import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * A pushed screen that is one long list. `header` is an element under the
 * title, and children float over the list. `listRef` receives the FlashList, and
 * the remaining props are that list's.
 */
export function ListPage({
  overline,
  title,
  action,
  header,
  listRef,
  onRefresh,
  children,
  ...listProps
}) {
  const { bottom } = useContentInsets();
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
        contentContainerStyle={{ paddingBottom: bottom }}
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
