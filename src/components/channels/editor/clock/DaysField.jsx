import xor from 'lodash/xor';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DAY_NAMES } from '../../../../../contract/channelBlocks';
import { layout, space } from '../../../../theme/tokens';
import { Labelled } from '../../../form/Labelled';
import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { DAY_SETS, daySetOf, shortNameOfDay } from './describeClock';
import { Key } from './Key';

const WEEK_WIDTH = DAY_NAMES.length * layout.minTarget;

export function DaysField({ days, onChange }) {
  // On the smallest phones, seven keys that fit a thumb need some of the sheet's margin.
  const room = useWindowDimensions().width - 2 * layout.sheetEdge;
  const marginHorizontal = Math.min(-space.hair, (room - WEEK_WIDTH) / 2);

  return (
    <Labelled label="Days">
      <View style={[styles.week, { marginHorizontal }]}>
        {DAY_NAMES.map((name, at) => (
          <Key
            key={name}
            role="checkbox"
            text={shortNameOfDay(at + 1)}
            label={name}
            isChosen={days.includes(at + 1)}
            onPress={() => onChange(xor(days, [at + 1]).sort())}
          />
        ))}
      </View>
      <ChipGroup>
        {DAY_SETS.map(set => (
          <Chip
            key={set.label}
            label={set.label}
            selected={set === daySetOf(days)}
            onPress={() => onChange(set.days)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
