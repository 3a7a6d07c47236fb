import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { blockFills } from '../../../../theme/blockFills';
import { useTheme } from '../../../../theme/ThemeProvider';
import { layout } from '../../../../theme/tokens';

const STRIPE_GAP = 6;
const STRIPE_HEIGHT = 24;
const STRIPES = range(0, layout.columnMaxWidth, STRIPE_GAP)
  .map(left => `M${left} 0l-${STRIPE_HEIGHT} ${STRIPE_HEIGHT}`)
  .join('');

/** The `look` of one of a channel's `blocks`. Those that play take the colours in turn. */
export const lookOfBlock = (block, blocks) =>
  block.isOffAir
    ? 'offAir'
    : blocks.filter(other => !other.isOffAir).indexOf(block);

export const lookOfRest = ({ playsOnlyBlocks }) =>
  playsOnlyBlocks ? 'offAir' : 'usual';

/** A patch of the week. Its `look` is 'usual', 'offAir', which is striped, or a colour's number. */
export function BlockFill({ look, style, children }) {
  const { colors, isDark } = useTheme();
  const fills = blockFills[isDark ? 'dark' : 'light'];
  const backgroundColor =
    { usual: colors.brandWash, offAir: colors.raised }[look] ??
    fills[look % fills.length];

  return (
    <View style={[styles.patch, { backgroundColor }, style]}>
      {look === 'offAir' && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={STRIPES} stroke={colors.fieldEdge} strokeWidth={0.75} />
        </Svg>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ patch: { overflow: 'hidden' } });
