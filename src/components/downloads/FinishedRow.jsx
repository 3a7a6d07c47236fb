import { StyleSheet } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { factsOf } from '../../lib/describeItem';
import { space } from '../../theme/tokens';
import { formatBytes } from '../../utils/formatBytes';
import { joinFacts } from '../../utils/formatText';
import { ItemRow } from '../media/ItemRow';
import { usePlayPlaylist } from '../playlists/usePlayPlaylist';
import { DeleteButton } from './DeleteButton';
import { PICTURE_WIDTH } from './DownloadRow';

const NO_BREAK_SPACE = '\u00a0';

function PlayableRow({ download, group, onPress }) {
  const { item, bytesTotal } = download;
  const isAlone = group.kind === 'single';
  const size = formatBytes(bytesTotal).replace(' ', NO_BREAK_SPACE);
  const facts = factsOf(
    group.kind === 'series' ? { ...item, seriesTitle: null } : item,
  );
  return (
    <ItemRow
      item={item}
      artworkWidth={isAlone ? PICTURE_WIDTH : undefined}
      style={!isAlone && styles.member}
      caption={joinFacts(facts, item.kind !== 'track' && size)}
      place="downloads"
      onPress={onPress}
      trailing={<DeleteButton title={item.title} downloads={[download]} />}
    />
  );
}

function PlaylistEntry({ download, group }) {
  const { playFrom } = usePlayPlaylist(group.playlist);
  const play = () => playFrom(group.playlist.itemIds.indexOf(download.itemId));
  return <PlayableRow download={download} group={group} onPress={play} />;
}

/** A finished download in its `group`. A tap plays it, and then what follows it there. */
export function FinishedRow({ download, group }) {
  const { playItem } = useOpenItem();
  // It stays on the phone when it is taken out of its playlist.
  return group.playlist?.itemIds.includes(download.itemId) ? (
    <PlaylistEntry download={download} group={group} />
  ) : (
    <PlayableRow download={download} group={group} onPress={playItem} />
  );
}

const styles = StyleSheet.create({ member: { marginLeft: space.lg } });
