import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { minutesOf } from '../../../../../contract/channelBlocks';
import { useTextScale } from '../../../../hooks/useTextScale';
import { space } from '../../../../theme/tokens';
import { inLinesOf } from '../../../../utils/inLinesOf';
import { formatHour, timeOf, twoDigits } from './blockTimes';
import { Key } from './Key';

const HOURS = range(24);
const MINUTES = [0, 15, 30, 45];

/** Sets a `time` such as "07:30" with a key for each hour of the day and each quarter of an hour. */
export function TimeKeys({ label, time, onChange }) {
  const hoursInLine = useTextScale('compact') > 1 ? 4 : 6;
  const chosenHour = Math.floor(minutesOf(time) / 60) % 24;
  const chosenMinute = minutesOf(time) % 60;
  const choose = (hour, minute) => onChange(timeOf(hour * 60 + minute));

  return (
    <View style={styles.keys}>
      <View role="radiogroup" aria-label={`${label}, hour`}>
        {inLinesOf(hoursInLine, HOURS).map(line => (
          <View key={line[0]} style={styles.line}>
            {line.map(hour => (
              <Key
                key={hour}
                text={formatHour(hour)}
                isChosen={hour === chosenHour}
                onPress={() => choose(hour, chosenMinute)}
              />
            ))}
          </View>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={`${label}, minutes`}
        style={styles.line}
      >
        {MINUTES.map(minute => (
          <Key
            key={minute}
            text={`:${twoDigits(minute)}`}
            label={minute === 0 ? 'On the hour' : `${minute} minutes past`}
            isChosen={minute === chosenMinute}
            onPress={() => choose(chosenHour, minute)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { gap: space.sm, marginHorizontal: -space.hair },
  line: { flexDirection: 'row' },
});
