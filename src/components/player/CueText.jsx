import { StyleSheet, Text } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { radius, space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { subtitleOptionOf } from './subtitleStyles';

const LINE_HEIGHT_RATIO = 1.3;

/** A subtitle in the style from Settings. `scale` is 1 on a phone held sideways. */
export function CueText({ scale = 1, runs }) {
  const [subtitleStyle] = useSetting('subtitleStyle');
  const fontSize = subtitleOptionOf(subtitleStyle, 'size').fontSize * scale;
  return (
    <Txt
      variant="itemName"
      align="center"
      compact
      style={[
        styles.cue,
        { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        subtitleOptionOf(subtitleStyle, 'color').style,
        subtitleOptionOf(subtitleStyle, 'backing').style,
      ]}
    >
      {runs.map(({ text, isItalic }, at) =>
        isItalic ? (
          <Text key={at} style={styles.italic}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({
  cue: {
    // The app's own typeface has no italics. The phone's has, in most scripts.
    fontFamily: 'System',
    fontWeight: '500',
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  italic: { fontStyle: 'italic' },
});
