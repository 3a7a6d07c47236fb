import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useMemo, useRef, useState } from 'react';
import { formatCount } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { openSheet } from '../../stores/sheets';
import { createStore } from '../../utils/createStore';
import { EvenLineList } from '../library/EvenLineList';
import { NoMedia } from '../library/NoMedia';
import { UnlessHidden } from '../library/UnlessHidden';
import { ToolButton, ToolRow } from '../library/ToolRow';
import { usePageWidth } from '../media/usePageWidth';
import { ViewError } from '../ui/ViewError';
import { MonthScrubber } from './MonthScrubber';
import { MonthSheet } from './MonthSheet';
import {
  layOutTimeline,
  lineOf,
  monthInView,
  photoGridOf,
  yearOf,
} from './photoTimeline';
import { DayHeading, PhotoRow, TimelineSkeleton } from './TimelineLines';
import { PHOTO_VIEWS } from './useTimeline';

const SCRUBBER_FROM_LINES = 16;

/**
 * A `useTimeline` result as a page of squares under day headings. The list has
 * its whole length from the start, and fills in round what is in view. The
 * remaining props are `EvenLineList`'s.
 */
export function Timeline({ timeline, header, ...pageProps }) {
  const { album, calendar, days, pageInView, itemAt, lookAt } = timeline;
  const navigation = useNavigation();
  const { views } = useServices();
  const { columns, tileSize } = photoGridOf(usePageWidth());
  const { lines, months } = useMemo(
    () => layOutTimeline(days, columns),
    [columns, days],
  );
  const list = useRef(null);
  const firstInView = useRef(0);
  // A store, so that scrolling redraws the scrubber and not the list.
  const [lineInView] = useState(() => createStore(0));
  const canJump = months.length > 1 && lines.length >= SCRUBBER_FROM_LINES;

  const followScroll = useCallback(
    line => {
      lineInView.set(line);
      firstInView.current = lines[line]?.start ?? 0;
      lookAt(firstInView.current);
    },
    [lineInView, lines, lookAt],
  );

  const openPhoto = useCallback(
    (item, index, isSlideshow = false) =>
      navigation.navigate('PhotoViewer', { album, item, index, isSlideshow }),
    [album, navigation],
  );

  function jumpTo(month) {
    const line = months.find(other => other.month === month)?.line ?? 0;
    followScroll(line);
    list.current.jumpTo(line);
  }

  const chooseMonth = () =>
    openSheet(MonthSheet, {
      months: calendar.data.months,
      startYear: yearOf(months[monthInView(months, lineInView.get())]),
      onChoose: jumpTo,
    });

  const renderLine = number =>
    lines[number].day ? (
      <DayHeading day={lines[number].day} />
    ) : (
      <PhotoRow
        {...lines[number]}
        tileSize={tileSize}
        itemAt={itemAt}
        onOpen={openPhoto}
      />
    );

  const total = calendar.data?.total;
  const tools = (total > 0 || calendar.isLoading) && (
    <ToolRow count={total > 0 && formatCount(total, 'photo')}>
      {canJump && (
        <ToolButton icon={CalendarDays} label="Months" onPress={chooseMonth} />
      )}
      {total > 1 && (
        <ToolButton
          icon={Play}
          label="Slideshow"
          onPress={() => openPhoto(itemAt(0), 0, true)}
        />
      )}
    </ToolRow>
  );
  const whenEmpty = calendar.data ? (
    <UnlessHidden kind="photo">
      <NoMedia hasSources={calendar.data.hasSources} title="No photos yet" />
    </UnlessHidden>
  ) : (
    calendar.isLoading && (
      <TimelineSkeleton columns={columns} tileSize={tileSize} />
    )
  );

  return (
    <EvenLineList
      key={`${columns} × ${tileSize}`}
      ref={list}
      lineCount={lines.length}
      findStartLine={() => lineOf(lines, firstInView.current)}
      renderLine={renderLine}
      getItemType={number => (lines[number]?.day ? 'heading' : 'row')}
      onLineInView={followScroll}
      laterPage={calendar.data && pageInView}
      onRefresh={() => views.invalidate(PHOTO_VIEWS)}
      header={
        <>
          {header}
          {tools}
          <ViewError view={calendar} />
        </>
      }
      ListEmptyComponent={whenEmpty}
      {...pageProps}
    >
      {canJump && (
        <MonthScrubber
          months={months}
          lineInView={lineInView}
          onJump={jumpTo}
          onTap={chooseMonth}
        />
      )}
    </EvenLineList>
  );
}
