import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { layout, space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { greetingAt } from './homeRules';

export function Greeting() {
  const { profile } = useSession();
  const now = dayjs();
  return (
    <View style={styles.block}>
      <Txt variant="overline" color="textHint">
        {now.format('dddd D MMMM')}
      </Txt>
      <Txt role="heading" variant="headingLarge">
        {`${greetingAt(now.hour())}, ${profile?.name}`}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.xxs,
    paddingHorizontal: layout.pageEdge,
    paddingVertical: space.lg,
  },
});
