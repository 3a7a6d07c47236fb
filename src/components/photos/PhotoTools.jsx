import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';

/** A list's `count` in words, and a button for each handler that is given. */
export function PhotoTools({ count, onChooseMonth, onSlideshow }) {
  return (
    <View style={styles.tools}>
      <Txt variant="overline" color="textHint" style={styles.count}>
        {count}
      </Txt>
      {onChooseMonth && (
        <Button
          variant="plain"
          icon={CalendarDays}
          label="Months"
          onPress={onChooseMonth}
          style={styles.tool}
        />
      )}
      {onSlideshow && (
        <Button
          variant="plain"
          icon={Play}
          label="Slideshow"
          onPress={onSlideshow}
          style={styles.tool}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingLeft: layout.pageEdge,
    paddingRight: layout.pageEdge - space.sm,
  },
  count: { flexGrow: 1, flexBasis: 64 },
  tool: { gap: space.xs, paddingHorizontal: space.sm },
});
