import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { useOpenItem } from '../../hooks/useOpenItem';
import { sizeOf } from '../../lib/describeDownload';
import { factsOf } from '../../lib/describeItem';
import { space } from '../../theme/tokens';
import { ItemRow } from '../items/ItemRow';
import { usePlayPlaylist } from '../playlists/usePlayPlaylist';
import { DeleteButton } from './DeleteButton';
import { PICTURE_WIDTH } from './DownloadRow';

function PlayableRow({ download, group, onPress }) {
  const { item } = download;
  const isAlone = group.kind === 'single';
  const facts = factsOf(
    group.kind === 'series' ? { ...item, seriesTitle: null } : item,
  );
  return (
    <ItemRow
      item={item}
      shape={group.playlist && 'square'}
      artworkWidth={isAlone ? PICTURE_WIDTH : undefined}
      style={!isAlone && styles.member}
      caption={joinFacts(facts, item.kind !== 'track' && sizeOf([download]))}
      place="downloads"
      onPress={onPress}
      trailing={<DeleteButton title={item.title} downloads={[download]} />}
    />
  );
}

function ListEntry({ download, group }) {
  const list = group.playlist ?? {
    name: group.title,
    itemIds: group.downloads.map(({ itemId }) => itemId),
  };
  const { playFrom } = usePlayPlaylist(list, { isFromPhone: true });
  const play = () => playFrom(list.itemIds.indexOf(download.itemId));
  return <PlayableRow download={download} group={group} onPress={play} />;
}

/** A finished download in its `group`. A tap plays it, and then what follows it there. */
export function FinishedRow({ download, group }) {
  const { playItem } = useOpenItem();
  // A download stays on the phone when it is taken out of its playlist.
  const isListed =
    group.kind === 'album' || group.playlist?.itemIds.includes(download.itemId);
  return isListed ? (
    <ListEntry download={download} group={group} />
  ) : (
    <PlayableRow download={download} group={group} onPress={playItem} />
  );
}

const styles = StyleSheet.create({ member: { marginLeft: space.lg } });
