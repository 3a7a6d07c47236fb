import { StyleSheet, View } from 'react-native';
import { WAYS_TO_DETAILS } from '../../../contract/wording/describeImport';
import { space } from '../../theme/tokens';
import { CardHeading } from '../ui/CardHeading';
import { Panel } from '../ui/Panel';
import { Txt } from '../ui/Txt';
import { WAY_ICONS } from './importIcons';

/** Says what the `way` 'server', 'catalogue' or 'nfo' gives, above its rows. */
export function WayPanel({ way, children }) {
  const { title, summary } = WAYS_TO_DETAILS[way];
  return (
    <Panel>
      <View style={styles.body}>
        <CardHeading icon={WAY_ICONS[way]} title={title} />
        <Txt variant="supporting" color="textMuted">
          {summary}
        </Txt>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.sm },
});
