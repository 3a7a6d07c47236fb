import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { FormFrame } from '../form/FormFrame';
import { AmbientGradient } from '../ui/AmbientGradient';
import { Frosted } from '../ui/Frosted';
import { Logotype } from '../ui/Logotype';

/** The logotype over one frosted card: the frame of the steps before Home. */
export function WelcomeFrame({ children }) {
  return (
    <View style={styles.screen}>
      <AmbientGradient />
      <FormFrame centered contentStyle={styles.content}>
        <Logotype size={34} style={styles.logotype} />
        <Frosted style={styles.card}>{children}</Frosted>
      </FormFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: layout.sectionGap, paddingHorizontal: space.lg },
  logotype: { alignSelf: 'center' },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.formMaxWidth,
    gap: space.xl,
    padding: layout.pageEdge,
  },
});
