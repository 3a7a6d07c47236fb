import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinSpoken } from '../../../contract/wording/formatText';
import { closeSheet } from '../../stores/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { formatMonth } from '../../utils/formatDate';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Press } from '../ui/Press';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { yearOf } from './photoTimeline';

const monthsOf = year =>
  Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );

function Month({ month, count = 0, onPress }) {
  const { colors } = useTheme();
  const photos = formatCount(count, 'photo');
  return (
    <Press
      label={joinSpoken(formatMonth(month), photos)}
      disabled={count === 0}
      onPress={onPress}
      style={[styles.month, count > 0 && { backgroundColor: colors.brandWash }]}
    >
      <Txt variant="itemName">{dayjs(month).format('MMM')}</Txt>
      {count > 0 && (
        <Txt variant="caption" color="textMuted" align="center">
          {photos}
        </Txt>
      )}
    </Press>
  );
}

/** The years that have photos, over one year's months. `months` is `[{ month, count }]`. */
export function MonthSheet({ months, startYear, onChoose }) {
  const [chosenYear, chooseYear] = useState(startYear);

  function choose(month) {
    closeSheet();
    onChoose(month);
  }

  return (
    <Sheet title="Jump to a month">
      <ChipGroup>
        {[...new Set(months.map(yearOf))].map(year => (
          <Chip
            key={year}
            label={year}
            selected={year === chosenYear}
            onPress={() => chooseYear(year)}
          />
        ))}
      </ChipGroup>
      <View style={styles.months}>
        {monthsOf(chosenYear).map(month => (
          <Month
            key={month}
            month={month}
            count={months.find(other => other.month === month)?.count}
            onPress={() => choose(month)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
  },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
