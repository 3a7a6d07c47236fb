import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useLibraryFacets } from '../../hooks/useLibraryFacets';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useServices } from '../../hooks/useServices';
import { aboutKind } from '../../lib/itemKinds';
import { useGrid } from '../media/useGrid';
import { TabListPage } from '../nav/TabListPage';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewError } from '../ui/ViewError';
import { LetterScrubber } from './LetterScrubber';
import { LibraryEmpty } from './LibraryEmpty';
import { GridLine, ListLine } from './LibraryLine';
import { LibraryTools } from './LibraryTools';

const SKELETON_COUNT = 12;
const SCRUBBER_FROM_COUNT = 16;
const AS_SOON_AS_SEEN = { minimumViewTime: 0 };

const countTo = length => Array.from({ length }, (_, index) => index);

/**
 * Every item of a segment, under `header`. The list is as long as the whole
 * library from the start, and its lines fill in as their pages arrive.
 */
export function LibrarySegment({ segment, header }) {
  const { views } = useServices();
  const { top } = useContentInsets();
  const list = useRef(null);
  const choices = useLibraryChoices(segment);
  const { sort, isList, selection } = choices;
  const facets = useLibraryFacets(selection);
  const { total, firstPage, pageInView, itemAt, lookAt } = useLibraryItems({
    ...selection,
    sort,
  });

  const { shape } = aboutKind(segment.kind);
  const { columns, tileWidth } = useGrid(shape);
  const perLine = isList ? 1 : columns;
  const count = firstPage.isLoading ? SKELETON_COUNT : total;
  const lines = useMemo(
    () => countTo(Math.ceil(count / perLine)),
    [count, perLine],
  );
  const letters = facets.data?.letters ?? [];
  const hasScrubber =
    sort === 'title' && total >= SCRUBBER_FROM_COUNT && letters.length > 1;

  function renderLine({ item: line }) {
    const Line = isList ? ListLine : GridLine;
    const start = line * perLine;
    const items = countTo(Math.min(perLine, count - start)).map(column =>
      itemAt(start + column),
    );
    return (
      <Line
        items={items}
        shape={shape}
        tileWidth={tileWidth}
        hasScrubber={hasScrubber}
      />
    );
  }

  const followScroll = useCallback(
    ({ viewableItems: [first] }) => first && lookAt(first.index * perLine),
    [lookAt, perLine],
  );

  function jumpTo(offset) {
    lookAt(offset);
    list.current.scrollToIndex({
      index: Math.floor(offset / perLine),
      viewOffset: -top,
    });
  }

  return (
    <TabListPage
      key={isList ? 'list' : `grid of ${columns}`}
      listRef={list}
      data={lines}
      keyExtractor={String}
      renderItem={renderLine}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={followScroll}
      onRefresh={() => views.invalidate('library:')}
      ListHeaderComponent={
        <>
          {header}
          <LibraryTools
            segment={segment}
            choices={choices}
            total={firstPage.data?.total}
          />
          <ViewError view={firstPage} />
        </>
      }
      ListEmptyComponent={
        firstPage.data && <LibraryEmpty choices={choices} facets={facets} />
      }
    >
      {hasScrubber && <LetterScrubber letters={letters} onJump={jumpTo} />}
      {pageInView !== firstPage && (
        <ViewError view={pageInView} style={[styles.floating, { top }]} />
      )}
    </TabListPage>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
});
