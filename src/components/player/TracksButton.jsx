import Captions from 'lucide-react-native/icons/captions';
import { useStore } from '../../hooks/useStore';
import { openSheet } from '../../stores/sheets';
import { MenuButton } from './MenuButton';
import { TracksSheet } from './TracksSheet';

export function TracksButton({ player }) {
  const hasStream = useStore(player.state, ({ stream }) => stream !== null);
  return (
    <MenuButton
      icon={Captions}
      label="Subtitles and audio"
      shortLabel="Subtitles"
      disabled={!hasStream}
      onPress={() => openSheet(TracksSheet, { player }, { overMedia: true })}
    />
  );
}
