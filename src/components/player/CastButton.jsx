import Cast from 'lucide-react-native/icons/cast';
import { openSheet } from '../../overlays/sheets';
import { IconButton } from '../ui/IconButton';
import { CastSheet } from './CastSheet';
import { useCast } from './useCast';

/** Opens the list of displays. Nothing of Cast runs until it is tapped. */
export function CastButton({ overMedia = false }) {
  const isConnected = useCast(({ connection }) => connection === 'connected');
  return (
    <IconButton
      icon={Cast}
      label={isConnected ? 'Cast, connected' : 'Cast'}
      variant={isConnected ? 'filled' : 'plain'}
      onPress={() =>
        openSheet(CastSheet, { isOverPlayer: overMedia }, { overMedia })
      }
    />
  );
}
