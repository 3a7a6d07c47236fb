import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { FormFrame } from '../form/FormFrame';
import { PageBar } from './PageBar';
import { PageTitle } from './PageTitle';
import { useColumn } from './useColumn';
import { usePullToRefresh } from './usePullToRefresh';
import { useTitleScroll } from './useTitleScroll';

/**
 * A pushed screen that scrolls and stays clear of the keyboard. `action` is an
 * element beside Back, and `footer` is pinned to the bottom. Children are spaced
 * and padded; set `bleed` for rails, grids and item rows, which pad themselves.
 * On a tablet it is a column, unless `wide`.
 */
export function Page({
  overline,
  title,
  action,
  footer,
  bleed = false,
  wide = false,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const column = useColumn();
  const { isTitleGone, scrollProps } = useTitleScroll();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <FormFrame
      header={
        <PageBar title={title} showsTitle={isTitleGone} action={action} />
      }
      footer={footer}
      refreshControl={refreshControl}
      style={{ backgroundColor: colors.ground }}
      contentStyle={[styles.content, !wide && column]}
      {...scrollProps}
    >
      <PageTitle overline={overline} title={title} />
      <View style={[styles.sections, !bleed && styles.padded]}>{children}</View>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  sections: { gap: space.xl },
  padded: { paddingHorizontal: layout.pageEdge },
});
