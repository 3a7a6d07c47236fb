import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowLayout } from '../ui/RowLayout';
import { Txt } from '../ui/Txt';

/** A device that a restore brought back, with the owner's two answers. */
export function WaitingDevice({
  name,
  hint,
  editButton,
  onConfirm,
  onSignOut,
}) {
  return (
    <Card style={styles.card}>
      <Txt variant="overline" color="brand">
        Waiting since a restore
      </Txt>
      <RowLayout label={name} hint={hint} style={styles.row}>
        {editButton}
      </RowLayout>
      <View style={styles.answers}>
        <Button
          variant="plain"
          destructive
          label="Sign out"
          aria-label={`Sign out ${name}`}
          onPress={onSignOut}
        />
        <Button
          variant="outlined"
          label="Confirm"
          aria-label={`Confirm ${name}`}
          onPress={onConfirm}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, marginBottom: space.md },
  row: { paddingHorizontal: 0 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
