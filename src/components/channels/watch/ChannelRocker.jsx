import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../../contract/wording/formatText';
import { useStore } from '../../../hooks/useStore';
import { MEDIA_SCRIM } from '../../../theme/themes';
import { iconSize, space } from '../../../theme/tokens';
import { Disc } from '../../ui/Disc';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Txt } from '../../ui/Txt';

function Step({ tuner, way, icon }) {
  const channel = useStore(tuner, now => now[way]);
  return (
    channel && (
      <Press
        label={joinSpoken(`Channel ${way}`, channel.name)}
        onPress={() => tuner.tune(channel)}
      >
        <Disc size={56} fill={MEDIA_SCRIM}>
          <Icon icon={icon} size={iconSize.dock} />
          <Txt variant="badge" allowFontScaling={false} style={styles.number}>
            {`Ch ${channel.number}`}
          </Txt>
        </Disc>
      </Press>
    )
  );
}

/** Channel down and up, on either side of any children. */
export function ChannelRocker({ tuner, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Step tuner={tuner} way="down" icon={ChevronDown} />
      {children}
      <Step tuner={tuner} way="up" icon={ChevronUp} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 40 },
  number: { marginBottom: space.xs },
});
