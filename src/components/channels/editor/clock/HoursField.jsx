import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  joinFacts,
  joinSpoken,
} from '../../../../../contract/wording/formatText';
import { useTheme } from '../../../../theme/ThemeProvider';
import { layout, radius, space } from '../../../../theme/tokens';
import { formatDuration } from '../../../../utils/formatDuration';
import { Labelled } from '../../../form/Labelled';
import { Press } from '../../../ui/Press';
import { Txt } from '../../../ui/Txt';
import { endsNextDay, formatTime, lengthMinOf, startingAt } from './blockTimes';
import { TimeKeys } from './TimeKeys';

const LABELS = { from: 'From', to: 'To' };

function TimeButton({ label, time, isOpen, onPress }) {
  const { colors } = useTheme();
  const surface = isOpen
    ? { borderColor: colors.brand, backgroundColor: colors.brandWash }
    : { borderColor: colors.fieldEdge };
  return (
    <Labelled label={label} style={styles.half}>
      <Press
        feedback="row"
        label={joinSpoken(label, formatTime(time))}
        aria-expanded={isOpen}
        onPress={onPress}
        style={[styles.box, surface]}
      >
        <Txt variant="headingSmall">{formatTime(time)}</Txt>
      </Press>
    </Labelled>
  );
}

/** A block's `from` and `to`. A tap on either opens its keys beneath. */
export function HoursField({ block, onChange }) {
  const [open, setOpen] = useState(null);

  function toggle(end) {
    Keyboard.dismiss();
    setOpen(end === open ? null : end);
  }

  return (
    <View style={styles.field}>
      <View style={styles.ends}>
        {Object.entries(LABELS).map(([end, label]) => (
          <TimeButton
            key={end}
            label={label}
            time={block[end]}
            isOpen={end === open}
            onPress={() => toggle(end)}
          />
        ))}
      </View>
      <Txt variant="supporting" color="textHint">
        {joinFacts(
          formatDuration(lengthMinOf(block) * 60),
          endsNextDay(block) && 'Ends the next day',
        )}
      </Txt>
      {open && (
        <TimeKeys
          label={LABELS[open]}
          time={block[open]}
          onChange={time =>
            onChange(open === 'from' ? startingAt(block, time) : { to: time })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  ends: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  box: {
    minHeight: layout.controlHeight,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
