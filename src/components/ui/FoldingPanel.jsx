import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { joinSpoken } from '../../../contract/wording/formatText';
import { timings } from '../../theme/motion';
import { space } from '../../theme/tokens';
import { Arrive } from './Arrive';
import { Card } from './Card';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';
import { useEasedSwitch } from './useEasedSwitch';

/** A panel that opens on a tap, with a `summary` of its content beside or under the title. */
export function FoldingPanel({
  title,
  summary,
  startsOpen = false,
  style,
  children,
}) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const openness = useEasedSwitch(isOpen);
  const turn = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${openness.value * 180}deg` }] }),
    [openness],
  );

  return (
    <Card style={style}>
      <Press
        feedback="row"
        label={joinSpoken(title, summary)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.head}
      >
        <View style={styles.words}>
          <Txt variant="headingSmall">{title}</Txt>
          <Txt variant="supporting" color="textMuted" numberOfLines={2}>
            {summary}
          </Txt>
        </View>
        <Animated.View style={turn}>
          <Icon icon={ChevronDown} color="textHint" />
        </Animated.View>
      </Press>
      {isOpen && (
        <Arrive timing={timings.select} rise={0} style={styles.body}>
          {children}
        </Arrive>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
