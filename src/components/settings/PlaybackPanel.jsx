import { useSetting } from '../../hooks/useSetting';
import { openSheet } from '../../stores/sheets';
import { QUALITY_OPTIONS, qualityNameOf } from '../player/qualityOptions';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';

export function PlaybackPanel() {
  const [quality, setQuality] = useSetting('defaultQuality');
  const choice = {
    title: 'Default quality',
    subtitle: 'Videos start at this quality on this phone.',
    options: QUALITY_OPTIONS,
    value: quality,
    onChoose: setQuality,
  };
  return (
    <Panel title="Playback">
      <ValueRow
        label={choice.title}
        value={qualityNameOf(quality)}
        onPress={() => openSheet(ChoiceSheet, choice)}
      />
    </Panel>
  );
}
