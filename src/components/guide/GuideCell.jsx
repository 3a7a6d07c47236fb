import { joinSpoken } from '../../../contract/wording/formatText';
import { isOnAir, timesOf } from '../../lib/channelSlots';
import { openSheet } from '../../stores/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { withOpacity } from '../../theme/themes';
import { Press } from '../ui/Press';
import { CellFace, placeOfCell } from './CellFace';
import { CellWords } from './CellWords';
import { GapCell } from './GapCell';
import { canOpen, slotsToList, untilOf } from './guideSlots';
import { SlotsSheet } from './SlotsSheet';

/**
 * One cell from `cellsOf`. It names the first of its slots that has yet to end.
 * If there are more, a tap lists them all.
 */
export function GuideCell({ cell, row, grid, nowMs, scrollX, onPressSlot }) {
  const { colors } = useTheme();
  const { left, width } = cell;
  const slots = slotsToList(cell.slots, nowMs);
  const [lead = cell.slots[0], ...others] = slots;
  const onOpen = (slot, atMs) => onPressSlot(row, slot, atMs);
  const openLead = () => onOpen(lead, nowMs);
  const faceProps = { left, width, scrollX };

  if (lead.isFiller && others.length === 0) {
    return (
      <GapCell
        title={lead.title}
        caption={untilOf(lead, nowMs, grid.fromMs)}
        onPress={canOpen(lead, nowMs) && openLead}
        {...faceProps}
      />
    );
  }

  const { title, isNew } = lead;
  const isOn = isOnAir(lead, nowMs);
  const caption =
    others.length > 0 ? `and ${others.length} more` : lead.caption;
  const times = { start: lead.start, end: (others.at(-1) ?? lead).end };
  const listAll = () =>
    openSheet(SlotsSheet, {
      title: row.name,
      subtitle: timesOf(times),
      slots,
      onOpen,
    });

  return (
    <Press
      feedback="row"
      label={joinSpoken(title, isNew && 'New', caption, timesOf(times))}
      onPress={others.length > 0 ? listAll : openLead}
      style={placeOfCell(cell)}
    >
      <CellFace
        fill={isOn ? colors.brandWash : colors.raised}
        edge={isOn ? withOpacity(colors.brand, 0.4) : colors.divider}
        {...faceProps}
      >
        <CellWords
          title={title}
          caption={caption}
          isNew={isNew}
          times={times}
          width={width}
          isTablet={grid.isTablet}
        />
      </CellFace>
    </Press>
  );
}
