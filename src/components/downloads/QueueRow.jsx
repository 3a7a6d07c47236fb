import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import {
  describeDownload,
  fractionOf,
  isDone,
} from '../../lib/describeDownload';
import { factsOf } from '../../lib/describeItem';
import { MenuRow } from '../../overlays/MenuRow';
import { openSheet } from '../../overlays/sheets';
import { space } from '../../theme/tokens';
import {
  formatCount,
  formatEpisode,
  joinFacts,
  joinSpoken,
} from '../../utils/formatText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { askToDelete } from './askToDelete';
import { DownloadRow } from './DownloadRow';

const PAUSE = { icon: Pause, label: 'Pause', command: 'pause' };
const ACTIONS = {
  queued: PAUSE,
  downloading: PAUSE,
  paused: { icon: Play, label: 'Resume', command: 'resume' },
  failed: { icon: RotateCw, label: 'Retry', command: 'resume' },
};

function QueueRowSheet({ download }) {
  const { downloads } = useServices();
  const { item, state } = download;
  const { icon, label, command } = ACTIONS[state];
  const unfinished = downloads.all().filter(other => !isDone(other));
  return (
    <Sheet title={item.title} subtitle={factsOf(item)}>
      <MenuRow
        icon={icon}
        label={label}
        onPress={() => downloads[command]([download])}
      />
      <MenuRow
        icon={Trash}
        label="Delete download"
        destructive
        onPress={() =>
          askToDelete(downloads, { title: item.title, downloads: [download] })
        }
      />
      {unfinished.length > 1 && (
        <MenuRow
          icon={Trash}
          label="Delete all in progress"
          destructive
          onPress={() =>
            askToDelete(downloads, {
              title: formatCount(unfinished.length, 'download'),
              downloads: unfinished,
            })
          }
        />
      )}
    </Sheet>
  );
}

/** An unfinished download: its state in words, a bar, and pause, resume or retry. */
export const QueueRow = memo(function UnfinishedDownload({ download, holdUp }) {
  const { downloads } = useServices();
  const { item, state, preparedFraction } = download;
  const { icon, label, command } = ACTIONS[state];
  const words = describeDownload(download, holdUp);

  return (
    <DownloadRow
      item={item}
      name={joinFacts(formatEpisode(item), item.title)}
      caption={words}
      captionColor={state === 'failed' ? 'negative' : undefined}
      label={joinSpoken(item.title, words)}
      onPress={() => openSheet(QueueRowSheet, { download })}
      trailing={
        <IconButton
          icon={icon}
          color="textMuted"
          label={`${label} ${item.title}`}
          onPress={() => downloads[command]([download])}
        />
      }
    >
      <ProgressBar
        fraction={preparedFraction ?? fractionOf([download])}
        color={state === 'downloading' ? 'brand' : 'fieldEdge'}
        style={styles.bar}
      />
    </DownloadRow>
  );
});

const styles = StyleSheet.create({ bar: { marginTop: space.xxs } });
