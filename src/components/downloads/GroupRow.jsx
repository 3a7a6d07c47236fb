import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo } from 'react';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { countItems } from '../../lib/countItems';
import { sizeOf } from '../../lib/describeDownload';
import { Icon } from '../ui/Icon';
import { DeleteButton } from './DeleteButton';
import { DownloadRow } from './DownloadRow';

/** A downloaded series, album or playlist. A tap unfolds it. */
export function GroupRow({ group, isOpen, onToggle }) {
  const { downloads } = useServices();
  const parent = useMemo(
    () => downloads.itemOf(group.id),
    [downloads, group.id],
  );
  const items = group.downloads.map(download => download.item);
  const facts = [
    group.playlist && 'Playlist',
    countItems(items),
    sizeOf(group.downloads),
  ];

  return (
    <DownloadRow
      item={parent ?? items[0]}
      name={group.title}
      caption={joinFacts(...facts)}
      label={joinSpoken(group.title, ...facts)}
      aria-expanded={isOpen}
      onPress={onToggle}
      mark={<Icon icon={isOpen ? ChevronUp : ChevronDown} color="textHint" />}
      trailing={<DeleteButton {...group} />}
    />
  );
}
