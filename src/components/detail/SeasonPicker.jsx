import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { DownloadSeason } from '../downloadControls/DownloadSeason';
import { addAllToPlaylist } from '../playlistPicker/addToPlaylist';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeading } from '../ui/SectionHeading';

/** The heading over a series' episodes, with a chip for each group if there are several. */
export function SeasonPicker({ series, groups, shown, onChoose }) {
  const hasChoice = groups.length > 1;
  return (
    <View style={styles.block}>
      <SectionHeading
        title={hasChoice ? 'Episodes' : shown.label}
        style={styles.spaced}
      />
      {hasChoice && (
        <ChipRow
          label="Seasons"
          options={groups}
          value={shown.value}
          onChange={onChoose}
          style={styles.spaced}
        />
      )}
      <View style={styles.actions}>
        <DownloadSeason series={series} group={shown} />
        {hasChoice && (
          <Button
            variant="plain"
            icon={ListPlus}
            label="Add to playlist"
            aria-label="Add season to playlist"
            onPress={() => addAllToPlaylist(shown.label, shown.episodes)}
            style={styles.add}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: layout.sectionGap },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  add: { marginLeft: layout.pageEdge - space.md },
  spaced: { marginBottom: space.sm },
});
