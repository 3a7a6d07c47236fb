import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { makersOf } from './detailFacts';

/** Who directed and made an item. In the row of people, a director comes after the whole cast. */
export function Makers({ item }) {
  const makers = makersOf(item);
  if (makers.length === 0) {
    return null;
  }
  return (
    <View style={styles.lines}>
      {makers.map(({ label, names }) => (
        <Txt key={label} variant="supporting" color="textMuted">
          {label}: <Txt variant="supporting">{names}</Txt>
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.hair } });
