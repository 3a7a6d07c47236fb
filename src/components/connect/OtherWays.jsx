import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';

const WAYS = [
  { step: 'search', label: 'Search nearby' },
  { step: 'address', label: 'Enter address' },
  { step: 'code', label: 'Use a pairing code' },
];

/** The ways to connect besides the step on screen. */
export function OtherWays({ step, isDenied, onChoose }) {
  const { platform } = useServices();
  const { colors } = useTheme();
  const ways = WAYS.filter(
    way => way.step !== step && !(isDenied && way.step === 'search'),
  );

  return (
    <View style={[styles.ways, { borderColor: colors.divider }]}>
      {isDenied && (
        <Button
          variant="plain"
          label="Phone settings"
          onPress={platform.openSystemSettings}
        />
      )}
      {ways.map(way => (
        <Button
          key={way.step}
          variant="plain"
          label={way.label}
          onPress={() => onChoose(way.step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginBottom: -space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
});
