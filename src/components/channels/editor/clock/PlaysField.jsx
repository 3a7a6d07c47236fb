import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/tokens';
import { Labelled } from '../../../form/Labelled';
import { Key } from './Key';

const WAYS = [
  {
    label: 'A mix',
    hint: 'Programmes follow each other until the block ends.',
    fields: { isOffAir: false, playsOne: false },
  },
  {
    label: 'Just one',
    hint: 'One programme plays, such as a film, and the block ends with it.',
    fields: { isOffAir: false, playsOne: true },
  },
  {
    label: 'Off air',
    hint: 'Nothing plays, and the channel says when it is back.',
    fields: { isOffAir: true, playsOne: false },
  },
];

const [MIX, JUST_ONE, OFF_AIR] = WAYS;

function wayOf({ isOffAir, playsOne }) {
  if (isOffAir) {
    return OFF_AIR;
  }
  return playsOne ? JUST_ONE : MIX;
}

/** Whether a block plays a mix, one programme or nothing. */
export function PlaysField({ block, onChange }) {
  return (
    <Labelled label="Plays" hint={wayOf(block).hint}>
      <View role="radiogroup" aria-label="Plays" style={styles.line}>
        {WAYS.map(way => (
          <Key
            key={way.label}
            text={way.label}
            isChosen={way === wayOf(block)}
            onPress={() => onChange(way.fields)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginHorizontal: -space.hair },
});
