import Cast from 'lucide-react-native/icons/cast';
import { StyleSheet } from 'react-native';
import { openSheet } from '../../stores/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { CastSheet } from './CastSheet';
import { useCast } from './useCast';

/** Opens the list of displays. Nothing of Cast runs until it is tapped. */
export function CastButton({ isOverPlayer = false }) {
  const { colors } = useTheme();
  const isConnected = useCast(({ connection }) => connection === 'connected');
  return (
    <Press
      label={isConnected ? 'Cast, connected' : 'Cast'}
      onPress={() =>
        openSheet(CastSheet, { isOverPlayer }, { overMedia: isOverPlayer })
      }
      style={styles.target}
    >
      <Disc size={36} fill={isConnected ? colors.brand : undefined}>
        <Icon icon={Cast} color={isConnected ? 'onBrand' : 'textMain'} />
      </Disc>
    </Press>
  );
}

const styles = StyleSheet.create({
  target: { padding: space.xxs, borderRadius: radius.pill },
});
