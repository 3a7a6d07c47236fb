import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useStore } from '../../hooks/useStore';
import { openSheet } from '../../stores/sheets';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { MenuButton } from './MenuButton';
import { qualityNameOf, qualityOptionsOf } from './qualityOptions';

/**
 * If a video lacks the chosen quality, the nearest one plays, and the button
 * names that one.
 */
const shownQualityOf = ({ quality, stream }) =>
  quality === 'auto' ? quality : stream?.quality ?? quality;

function QualitySheet({ player }) {
  const now = useStore(player.state);
  return (
    <ChoiceSheet
      title="Quality"
      options={now.stream ? qualityOptionsOf(now) : []}
      value={shownQualityOf(now)}
      onChoose={player.chooseQuality}
    />
  );
}

export function QualityButton({ player }) {
  const quality = useStore(player.state, shownQualityOf);
  const hasRungs = useStore(
    player.state,
    ({ stream }) => stream?.rungs.length > 0,
  );
  return (
    <MenuButton
      icon={Sliders}
      label="Quality"
      value={qualityNameOf(quality)}
      disabled={!hasRungs}
      onPress={() => openSheet(QualitySheet, { player }, { overMedia: true })}
    />
  );
}
