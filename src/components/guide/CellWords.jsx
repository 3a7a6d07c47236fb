import { timesOf } from '../../lib/channelSlots';
import { formatTimeOfDay } from '../../utils/formatDate';
import { Txt } from '../ui/Txt';
import { FACTS_FROM_WIDTH, wordsWidthOf } from './CellFace';
import { Line, TwoLines } from './Lines';

const BOTH_TIMES_FROM_WIDTH = 180;

/** The mark is part of the line, so that one ellipsis serves both. */
function Facts({ isNew, color, children }) {
  return isNew ? (
    <Line color={color}>
      <Txt variant="badge" color="brand" compact>
        New
      </Txt>
      {`  ${children}`}
    </Line>
  ) : (
    <Line color={color}>{children}</Line>
  );
}

/** As much of a programme as its cell's `width` has room for. */
export function CellWords({ title, caption, isNew, times, width, isTablet }) {
  if (width < FACTS_FROM_WIDTH) {
    return isNew ? (
      <>
        <Line>{title}</Line>
        <Line variant="badge" color="brand">
          New
        </Line>
      </>
    ) : (
      <TwoLines text={title} width={wordsWidthOf(width)} />
    );
  }
  return (
    <>
      <Line variant={isTablet ? 'itemName' : 'tileName'}>{title}</Line>
      {Boolean(caption) && (
        <Facts isNew={isNew} color="textMuted">
          {caption}
        </Facts>
      )}
      {(isTablet || !caption) && (
        <Facts isNew={isNew && !caption} color="textHint">
          {width < BOTH_TIMES_FROM_WIDTH
            ? formatTimeOfDay(times.start)
            : timesOf(times)}
        </Facts>
      )}
    </>
  );
}
