import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { layout } from '../../theme/tokens';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { ValueRow } from '../ui/ValueRow';
import { describeVersion } from './detailFacts';

/** The cuts and copies of one movie or episode. A tap plays that one. */
export function Versions({ item }) {
  const { playItem } = useOpenItem();
  const versions = item.versions.filter(({ partNo = 1 }) => partNo === 1);
  if (versions.length < 2) {
    return null;
  }
  return (
    <View>
      <SectionHeading title="Versions" />
      <Panel style={styles.panel}>
        {versions.map(version => {
          const { name, facts } = describeVersion(version);
          return (
            <ValueRow
              key={version.id}
              icon={Play}
              label={name}
              hint={facts}
              onPress={() => playItem(item, { versionId: version.id })}
            />
          );
        })}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: layout.pageEdge },
});
