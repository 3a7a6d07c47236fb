import { StyleSheet, View } from 'react-native';
import { WAYS_TO_DETAILS } from '../../../contract/wording/describeImport';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Steps } from '../ui/Steps';
import { Txt } from '../ui/Txt';

/** The steps of a `way`. The `action` is a button's props, for the last step. */
export function WaySheet({ way, notes = [], action }) {
  const { title, steps } = WAYS_TO_DETAILS[way];
  return (
    <Sheet title={title} footer={<Button {...action} />}>
      <View style={styles.body}>
        <Steps steps={steps} />
        {notes.map(note => (
          <Txt key={note} variant="supporting" color="textMuted">
            {note}
          </Txt>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
