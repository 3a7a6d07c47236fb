import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { aboutKind } from '../../../contract/kinds';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useLibraryFacets } from '../../hooks/useLibraryFacets';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useServices } from '../../hooks/useServices';
import { useGrid } from '../media/useGrid';
import { useRowColumns } from '../media/useRowColumns';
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
  const navigation = useNavigation();
  const { views } = useServices();
  const list = useRef(null);
  const firstInView = useRef(0);
  const choices = useLibraryChoices(segment);
  const { sort, isList, selection } = choices;
  const facets = useLibraryFacets(selection);
  const libraryQuery = { ...selection, sort };
  const { total, firstPage, pageInView, itemAt, lookAt } =
    useLibraryItems(libraryQuery);

  const { shape } = aboutKind(segment.kind);
  const { columns, tileWidth } = useGrid(shape);
  const rowColumns = useRowColumns();
  const perLine = isList ? rowColumns : columns;
  const count = firstPage.isLoading ? SKELETON_COUNT : total;
  const letters = facets.data?.letters ?? [];
  const hasScrubber =
    sort === 'title' && total >= SCRUBBER_FROM_COUNT && letters.length > 1;

  function renderLine(line) {
    const Line = isList ? ListLine : GridLine;
    const start = line * perLine;
    const length = Math.min(perLine, count - start);
    const items = Array.from({ length }, (_, column) => itemAt(start + column));
    const openPhoto = item =>
      navigation.navigate('PhotoViewer', {
        libraryQuery,
        item,
        index: start + items.indexOf(item),
      });
    return (
      <Line
        items={items}
        shape={shape}
        tileWidth={tileWidth}
        hasScrubber={hasScrubber}
        onOpen={segment.kind === 'photo' ? openPhoto : undefined}
      />
    );
  }

  const followScroll = useCallback(
    line => {
      firstInView.current = line * perLine;
      lookAt(firstInView.current);
    },
    [lookAt, perLine],
  );

  function jumpTo(offset) {
    lookAt(offset);
    list.current.jumpTo(Math.floor(offset / perLine));
  }

  return (
    <EvenLineList
      key={isList ? `list of ${perLine}` : `grid of ${columns} × ${tileWidth}`}
      ref={list}
      lineCount={Math.ceil(count / perLine)}
      findStartLine={() => Math.floor(firstInView.current / perLine)}
      renderLine={renderLine}
      onLineInView={followScroll}
      laterPage={pageInView === firstPage ? null : pageInView}
      onRefresh={() => views.invalidate('library:')}
      header={
        <>
          {header}
          <LibraryTools
            segment={segment}
            choices={choices}
            firstPage={firstPage}
          />
          <ViewError view={firstPage} />
        </>
      }
      ListEmptyComponent={
        firstPage.data && <LibraryEmpty choices={choices} facets={facets} />
      }
    >
      {hasScrubber && <LetterScrubber letters={letters} onJump={jumpTo} />}
    </EvenLineList>
  );
}
