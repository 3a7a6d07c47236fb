import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { StyleSheet } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { hostOf } from '../../lib/serverAddress';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';

export function ServerRow({ server, isBusy, onPress }) {
  const { colors } = useTheme();
  const host = hostOf(server.base);
  return (
    <Press
      feedback="card"
      label={joinSpoken(server.name, host)}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.brandWash }]}
    >
      <RowLayout icon={House} label={server.name} hint={host}>
        {isBusy ? (
          <Dots decorative />
        ) : (
          <Icon icon={ChevronRight} color="brand" />
        )}
      </RowLayout>
    </Press>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radius.panel } });
