import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { yearOf } from '../../lib/photoTimeline';
import { MenuRow } from '../../overlays/MenuRow';
import { space } from '../../theme/tokens';
import { formatMonth } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatText';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';

/** The years that have photos, over the chosen year's `months` (`{ month, count }`). */
export function MonthSheet({ months, onChoose }) {
  const years = [...new Set(months.map(yearOf))];
  const [chosenYear, chooseYear] = useState(years[0]);
  const monthsOfYear = months.filter(month => yearOf(month) === chosenYear);

  return (
    <Sheet title="Jump to a month">
      <ChipGroup style={styles.years}>
        {years.map(year => (
          <Chip
            key={year}
            label={year}
            selected={year === chosenYear}
            onPress={() => chooseYear(year)}
          />
        ))}
      </ChipGroup>
      {monthsOfYear.map(({ month, count }) => (
        <MenuRow
          key={month}
          label={formatMonth(month)}
          reason={formatCount(count, 'photo')}
          onPress={() => onChoose(month)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { marginBottom: space.sm },
});
