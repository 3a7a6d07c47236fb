import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { ItemActionsSheet } from '../items/ItemActionsSheet';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/** An entry's `actions` in its playlist. If the item can play, its usual actions follow. */
export function EntryActionsSheet({ item, actions }) {
  const { colors } = useTheme();
  const rows = actions.map(action => (
    <MenuRow key={action.label} {...action} />
  ));
  return item.whyUnavailable ? (
    <Sheet title={item.title} subtitle={item.whyUnavailable}>
      {rows}
    </Sheet>
  ) : (
    <ItemActionsSheet item={item}>
      {rows}
      <View style={[styles.rule, { backgroundColor: colors.divider }]} />
    </ItemActionsSheet>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, marginVertical: space.xs },
});
