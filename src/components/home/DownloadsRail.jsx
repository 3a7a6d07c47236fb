import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDownloads } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { isDone } from '../../lib/describeDownload';
import { groupDownloads } from '../../lib/downloadGroups';
import { layout } from '../../theme/tokens';
import { Rail } from '../items/Rail';

const nextOf = ({ downloads }) =>
  downloads.find(({ item }) => !item.isWatched) ?? downloads[0];

/** What plays without the server: one tile for each movie, series, album or playlist. */
export function DownloadsRail() {
  const navigation = useNavigation();
  const { playlistOf } = useServices().downloads;
  const finished = useDownloads(downloads => downloads.all()).filter(isDone);
  const shown = new Set(groupDownloads(finished, playlistOf).map(nextOf));
  if (shown.size === 0) {
    return null;
  }

  return (
    <Rail
      title="On this phone"
      items={[...shown].map(download => download.item)}
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('Downloads'),
      }}
      style={styles.rail}
    />
  );
}

const styles = StyleSheet.create({ rail: { marginBottom: layout.sectionGap } });
