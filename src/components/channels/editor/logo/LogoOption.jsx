import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../../theme/ThemeProvider';
import { layout, space } from '../../../../theme/tokens';
import { Press } from '../../../ui/Press';

const RING_WIDTH = 2;
const RING_GAP = space.hair;

/** A named group of `LogoOption`s, in lines that wrap. */
export function LogoOptions({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.lines}>
      {children}
    </View>
  );
}

/** One of `columns` in a line. When it `isChosen`, a ring follows its child's `radius`. */
export function LogoOption({ columns, radius, isChosen, children, ...props }) {
  const { colors } = useTheme();
  const ring = {
    borderRadius: radius + RING_GAP + RING_WIDTH,
    borderColor: isChosen ? colors.brand : 'transparent',
  };
  // Rounding down keeps the last of a line from wrapping.
  const width = `${Math.floor(1000 / columns) / 10}%`;
  return (
    <Press
      role="radio"
      aria-checked={isChosen}
      style={[styles.option, { width }]}
      {...props}
    >
      <View style={[styles.ring, ring]}>{children}</View>
    </Press>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xxs },
  option: {
    minHeight: layout.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH },
});
