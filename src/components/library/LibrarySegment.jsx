import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useLibraryFacets } from '../../hooks/useLibraryFacets';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useServices } from '../../hooks/useServices';
import { aboutKind } from '../../lib/itemKinds';
import { useGrid } from '../media/useGrid';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewError } from '../ui/ViewError';
import { EvenLineList } from './EvenLineList';
import { LetterScrubber } from './LetterScrubber';
import { LibraryEmpty } from './LibraryEmpty';
import { GridLine, ListLine } from './LibraryLine';
import { LibraryTools } from './LibraryTools';

const SKELETON_COUNT = 12;
const SCRUBBER_FROM_COUNT = 16;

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
  const letters = facets.data?.letters ?? [];
  const hasScrubber =
    sort === 'title' && total >= SCRUBBER_FROM_COUNT && letters.length > 1;

  function renderLine(line) {
    const Line = isList ? ListLine : GridLine;
    const start = line * perLine;
    const length = Math.min(perLine, count - start);
    const items = Array.from({ length }, (_, column) => itemAt(start + column));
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
    line => lookAt(line * perLine),
    [lookAt, perLine],
  );

  function jumpTo(offset) {
    lookAt(offset);
    list.current.jumpTo(Math.floor(offset / perLine));
  }

  return (
    <EvenLineList
      key={isList ? 'list' : `grid of ${columns} × ${tileWidth}`}
      ref={list}
      lineCount={Math.ceil(count / perLine)}
      renderLine={renderLine}
      onLineInView={followScroll}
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
    </EvenLineList>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
});
