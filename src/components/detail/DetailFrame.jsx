import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { layout } from '../../theme/tokens';
import { BackButton } from '../nav/BackButton';
import { Ground } from '../nav/Ground';
import { PageBar } from '../nav/PageBar';
import { useContentInsets } from '../nav/useContentInsets';
import { usePullToRefresh } from '../nav/usePullToRefresh';
import { useBackdropHeight } from './Backdrop';

/**
 * A list that starts under the status bar: `header`, the rows, then `footer`.
 * Back floats on the backdrop, and joins a titled bar once that has scrolled
 * away. The remaining props are FlashList's.
 */
export function DetailFrame({
  title,
  header,
  footer,
  onRefresh,
  ...listProps
}) {
  const { colors } = useTheme();
  const { top, left } = useSafeAreaInsets();
  const { bottom } = useContentInsets();
  const backdropEnd = useBackdropHeight() - top - layout.barHeight;
  const [isPastBackdrop, setIsPastBackdrop] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh, top);

  return (
    <Ground>
      {isPastBackdrop ? (
        <View
          style={[
            styles.over,
            styles.bar,
            { backgroundColor: colors.ground, paddingLeft: left },
          ]}
        >
          <PageBar title={title} showsTitle />
        </View>
      ) : (
        <BackButton
          variant="frosted"
          style={[
            styles.over,
            { top: top + layout.headerTop, left: left + layout.barEdge },
          ]}
        />
      )}
      <FlashList
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottom }}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsPastBackdrop(event.nativeEvent.contentOffset.y > backdropEnd)
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        {...listProps}
      />
    </Ground>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', zIndex: 1 },
  bar: { top: 0, left: 0, right: 0 },
});
