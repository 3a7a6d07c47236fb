import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Disc } from './Disc';
import { Txt } from './Txt';

/** Sentences to follow in order, each after its number. */
export function Steps({ steps }) {
  const { colors } = useTheme();
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Disc size={26} fill={colors.brandWash}>
            <Txt variant="tileName" color="brand" compact>
              {index + 1}
            </Txt>
          </Disc>
          <Txt style={styles.words}>{step}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, paddingTop: space.hair },
});
