import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Txt } from '../ui/Txt';
import { OurFile } from './OurFile';
import { WorkRow } from './WorkRow';

/** A title of ours and the works that it may be. `picking` comes from `usePicking`. */
export function DoubtCard({ match, picking: { pick, saving } }) {
  const navigation = useNavigation();
  const isSaving = workId =>
    saving?.itemId === match.id && saving.workId === workId;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Txt role="heading" variant="headingSmall">
          {match.title}
        </Txt>
        <OurFile match={match} />
      </View>
      <Panel>
        {match.candidates.map(work => (
          <WorkRow
            key={work.id}
            work={work}
            isBusy={isSaving(work.id)}
            disabled={saving !== null}
            onPress={() => pick(match, work)}
          />
        ))}
        <View style={styles.actions}>
          <Button
            variant="plain"
            label="Search"
            aria-label={`Search for a match for ${match.title}`}
            onPress={() =>
              navigation.navigate('Match', {
                itemId: match.id,
                title: match.title,
              })
            }
          />
          <Button
            variant="plain"
            label="None of these"
            aria-label={`None of these is ${match.title}`}
            busy={isSaving(null)}
            disabled={saving !== null && !isSaving(null)}
            onPress={() => pick(match, null)}
          />
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: layout.sectionGap,
  },
  heading: { gap: space.hair },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: space.xxs,
  },
});
