import Gauge from 'lucide-react-native/icons/gauge';
import { useStore } from '../../hooks/useStore';
import { openSheet } from '../../stores/sheets';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { SPEED_OPTIONS } from '../ui/speedOptions';
import { MenuButton } from './MenuButton';

export function SpeedButton({ player }) {
  const rate = useStore(player.state, now => now.rate);
  const isCasting = useStore(player.state, now => now.isCasting);
  const choice = {
    title: 'Speed',
    options: SPEED_OPTIONS,
    value: rate,
    onChoose: player.setRate,
  };
  return (
    !isCasting && (
      <MenuButton
        icon={Gauge}
        label="Speed"
        value={`${rate}×`}
        onPress={() => openSheet(ChoiceSheet, choice, { overMedia: true })}
      />
    )
  );
}
