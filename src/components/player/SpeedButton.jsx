import Gauge from 'lucide-react-native/icons/gauge';
import { useStore } from '../../hooks/useStore';
import { ChoiceSheet } from '../../overlays/ChoiceSheet';
import { openSheet } from '../../overlays/sheets';
import { MenuButton } from './MenuButton';

const OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map(rate => ({
  value: rate,
  label: rate === 1 ? 'Normal' : `${rate}×`,
}));

export function SpeedButton({ player }) {
  const rate = useStore(player.state, now => now.rate);
  const isCasting = useStore(player.state, now => now.isCasting);
  const choice = {
    title: 'Speed',
    options: OPTIONS,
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
