import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { timings } from '../../theme/motion';
import { space } from '../../theme/tokens';
import { joinSpoken } from '../../utils/formatText';
import { Arrive } from './Arrive';
import { Card } from './Card';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';
import { useEasedSwitch } from './useEasedSwitch';

/** A panel that opens on a tap, with a `summary` of its content beside the title. */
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
        <Txt variant="headingSmall" style={styles.title}>
          {title}
        </Txt>
        <Txt
          variant="supporting"
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.summary}
        >
          {summary}
        </Txt>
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
  title: { flexShrink: 1 },
  summary: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
