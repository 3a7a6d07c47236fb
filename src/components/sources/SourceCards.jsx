import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import {
  describePlace,
  describeProblemCount,
  describeSource,
} from '../../../contract/wording/describeSource';
import { openSheet } from '../../stores/sheets';
import { layout, radius, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { CardHeading } from '../ui/CardHeading';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';
import { ValueRow } from '../ui/ValueRow';
import { ProblemsSheet } from './ProblemsSheet';
import { SourceActionsSheet } from './SourceActionsSheet';
import { SOURCE_ICONS } from './sourceIcons';

function SourceHeading({ source }) {
  return (
    <CardHeading
      icon={SOURCE_ICONS[source.type]}
      title={source.name}
      style={styles.heading}
    >
      <IconButton
        icon={Ellipsis}
        label={`More for ${source.name}`}
        onPress={() => openSheet(SourceActionsSheet, { source })}
      />
    </CardHeading>
  );
}

function SourceCard({ source }) {
  const { label, detail, isTrouble, fraction } = describeSource(source);
  const place = describePlace(source);
  return (
    <Panel>
      <View style={styles.body}>
        <SourceHeading source={source} />
        {Boolean(place) && (
          <Txt variant="supporting" color="textMuted" selectable>
            {place}
          </Txt>
        )}
        {source.scan.isIndexing && (
          <ProgressBar
            fraction={fraction}
            label={`Scanning ${source.name}`}
            style={styles.bar}
          />
        )}
        <View accessible style={styles.state}>
          <Badge label={label} tone={isTrouble ? 'negative' : 'wash'} />
          <Txt variant="supporting" style={styles.detail}>
            {detail}
          </Txt>
        </View>
      </View>
      {source.problemCount > 0 && (
        <ValueRow
          icon={CircleAlert}
          label={describeProblemCount(source.problemCount)}
          onPress={() => openSheet(ProblemsSheet, { source })}
        />
      )}
    </Panel>
  );
}

export function SourceCards({ sources }) {
  return (
    <View style={styles.cards}>
      {sources.map(source => (
        <SourceCard key={source.id} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: layout.tileGap },
  body: { padding: space.lg, gap: space.sm },
  heading: { marginRight: -space.sm },
  bar: { borderRadius: radius.pill },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  detail: { flexShrink: 1 },
});
