import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { CueText } from '../player/CueText';
import {
  SUBTITLE_STYLE_PARTS,
  subtitleOptionOf,
} from '../player/subtitleStyles';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Gradient } from '../ui/Gradient';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';

// A sky at dusk, which has both dark and light for the sample to stand on.
const SCENE = [
  { color: '#1f2a44' },
  { color: '#7a4f63' },
  { color: '#d98a5f' },
];

export function SubtitlesPanel() {
  const [subtitleStyle, setSubtitleStyle] = useSetting('subtitleStyle');
  return (
    <Panel title="Subtitle style">
      <View style={styles.sample}>
        <Gradient stops={SCENE} direction="diagonal" />
        <CueText
          scale={0.9}
          runs={[{ text: 'I left the light on for you.' }]}
        />
      </View>
      {Object.entries(SUBTITLE_STYLE_PARTS).map(
        ([part, { title, options }]) => {
          const { value, label } = subtitleOptionOf(subtitleStyle, part);
          const onChoose = next =>
            setSubtitleStyle({ ...subtitleStyle, [part]: next });
          return (
            <ValueRow
              key={part}
              label={title}
              value={label}
              onPress={() =>
                openSheet(ChoiceSheet, { title, options, value, onChoose })
              }
            />
          );
        },
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  sample: { minHeight: 120, justifyContent: 'flex-end', padding: space.lg },
});
