import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import {
  describeImport,
  isImportBusy,
} from '../../../contract/wording/describeImport';
import { joinFacts } from '../../../contract/wording/formatText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/tokens';
import { formatDay, formatTimeOfDay } from '../../utils/formatDate';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { Dots } from '../ui/Dots';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';

const ICONS = { ready: Eye, done: CircleCheck, failed: CircleAlert };

function sentenceOf(found) {
  const { state, doneAt } = found;
  if (state === 'ready') {
    return 'This is a preview. Nothing changes until you import.';
  }
  return state === 'done'
    ? joinFacts(formatDay(doneAt), formatTimeOfDay(doneAt))
    : describeImport(found).detail;
}

/** An import's state, with its progress or the cause of its failure. */
export function ImportStatus({ found }) {
  const { label, fraction, isTrouble } = describeImport(found);
  const isBusy = isImportBusy(found);
  const isMeasured = Number.isFinite(fraction);
  const note = isBusy
    ? 'You can leave this screen. The server carries on.'
    : found.path;
  useAnnouncement(label);

  return (
    <Card style={styles.card}>
      <CardHeading icon={ICONS[found.state] ?? Hourglass} title={label}>
        {isBusy && !isMeasured && <Dots decorative />}
      </CardHeading>
      <Txt color={isTrouble ? 'negative' : 'textMain'}>{sentenceOf(found)}</Txt>
      {isMeasured && <ProgressBar fraction={fraction} label={label} />}
      {Boolean(note) && (
        <Txt variant="supporting" color="textMuted" selectable>
          {note}
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm },
});
