import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { timings } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { Arrive } from '../ui/Arrive';
import { Txt } from '../ui/Txt';
import { BackButton } from './BackButton';

/** The top of a pushed screen: Back, the title once `showsTitle`, and an `action`. */
export function PageBar({ title, showsTitle, action }) {
  const { colors } = useTheme();
  const bar = {
    paddingTop: useSafeAreaInsets().top + layout.headerTop,
    borderColor: showsTitle ? colors.divider : colors.ground,
  };

  return (
    <View style={[styles.bar, bar]}>
      <BackButton />
      <View style={styles.middle}>
        {showsTitle && (
          <Arrive aria-hidden timing={timings.select} rise={6}>
            <Txt variant="headingSmall" numberOfLines={1} compact>
              {title}
            </Txt>
          </Arrive>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
  },
  middle: { flex: 1, paddingRight: space.sm },
});
