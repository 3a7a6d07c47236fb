import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { developClip } from '../../api/studio';
import { useServices } from '../../hooks/useServices';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { layout, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';
import { developingLabel } from './clipFacts';

const wordsOf = ({ state, fraction, reason }) =>
  ({
    waiting: {
      title: 'Not developed yet',
      hint: 'The server makes a proxy of a RAW clip for viewing.',
      action: 'Develop now',
    },
    developing: {
      title: developingLabel(fraction),
      hint: 'It carries on if you leave this screen.',
    },
    failed: { title: 'Developing stopped', hint: reason, action: 'Try again' },
    unplayable: { title: "This clip can't play", hint: reason },
  }[state]);

/**
 * Shows in place of Play how far the server is with a clip's proxy, or why
 * there is none.
 */
export function ClipNotice({ item, clipView }) {
  const { client } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const clip = clipView.data;
  const { title, hint, action } = wordsOf(clip);

  async function develop() {
    setIsAsking(true);
    if (await toastOnFailure(developClip(client, item.id))) {
      clipView.setData({ ...clip, state: 'developing' });
    }
    setIsAsking(false);
  }

  return (
    <Card style={styles.card}>
      <Txt variant="itemName">{title}</Txt>
      {clip.state === 'developing' && (
        <ProgressBar fraction={clip.fraction} height={4} label="Developing" />
      )}
      <Txt variant="supporting" color="textMuted">
        {hint}
      </Txt>
      {action && (
        <Button
          label={action}
          busy={isAsking}
          onPress={develop}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: layout.columnMaxWidth,
    gap: space.sm,
    padding: space.lg,
    marginTop: space.lg,
    marginHorizontal: layout.pageEdge,
  },
  action: { marginTop: space.xxs },
});
