import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { ErrorText } from './ErrorText';

/** Puts a label over an input, and its error or hint under it. The input speaks the label. */
export function Labelled({ label, error, hint, style, children }) {
  return (
    <View style={[styles.stack, style]}>
      <Txt aria-hidden variant="tileName" color="textMuted">
        {label}
      </Txt>
      {children}
      <ErrorText message={error} />
      {Boolean(hint) && !error && (
        <Txt variant="supporting" color="textHint">
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
});
