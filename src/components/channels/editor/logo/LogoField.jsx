import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { openSheet } from '../../../../stores/sheets';
import { useTheme } from '../../../../theme/ThemeProvider';
import { space } from '../../../../theme/tokens';
import { ChannelLogo } from '../../../guide/ChannelLogo';
import { Disc } from '../../../ui/Disc';
import { Icon } from '../../../ui/Icon';
import { Press } from '../../../ui/Press';
import { LogoSheet } from './LogoSheet';
import { withLogo } from './logoValue';

/** A channel's logo, beside the field for its name. A tap offers other logos. */
export function LogoField({ channel, value, onChange, children }) {
  const { colors } = useTheme();
  const choose = () =>
    openSheet(LogoSheet, { channel, initialLogo: value, onChange });

  return (
    <View style={styles.row}>
      <Press label="Change logo" onPress={choose} style={styles.logo}>
        <ChannelLogo channel={withLogo(channel, value)} size={68} />
        <Disc
          size={26}
          fill={colors.raised}
          style={[styles.pencil, { borderColor: colors.ground }]}
        >
          <Icon icon={Pencil} size={12} strokeWidth={2.2} />
        </Disc>
      </Press>
      <View style={styles.field}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  logo: { marginTop: space.hair },
  pencil: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xxs,
    borderWidth: 2,
  },
  field: { flex: 1 },
});
