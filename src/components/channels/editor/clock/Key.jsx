import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../../theme/ThemeProvider';
import { layout, radius, space } from '../../../../theme/tokens';
import { Press } from '../../../ui/Press';
import { Txt } from '../../../ui/Txt';

/** One of a line of equal keys, such as a day or an hour. It shows `text` and speaks `label`. */
export function Key({ text, label = text, role = 'radio', isChosen, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = isChosen ? colors.brand : colors.ground;
  return (
    <Press
      role={role}
      label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, { backgroundColor }]}>
        <Txt
          variant="tileName"
          color={isChosen ? 'onBrand' : 'textMain'}
          align="center"
          compact
        >
          {text}
        </Txt>
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minWidth: layout.minTarget,
    minHeight: layout.minTarget,
    padding: space.hair,
  },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.cover },
});
