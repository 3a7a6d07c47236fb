import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Disc } from '../ui/Disc';
import { Txt } from '../ui/Txt';
import { StepHeading } from './StepHeading';

const TITLE = 'No server found';
const STEPS = [
  'Start the Porchlight server on the computer that holds your media.',
  'Open its console in a browser there, and add your folders.',
  'Put this phone on the same Wi-Fi as that computer.',
];

export function NoServerFound({ onSearchAgain }) {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <>
      <StepHeading title={TITLE} hint="Setting one up takes three steps." />
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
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
      <Button label="Search again" onPress={onSearchAgain} />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, paddingTop: space.hair },
});
