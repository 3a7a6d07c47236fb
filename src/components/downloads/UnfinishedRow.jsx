import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatEpisode,
  joinFacts,
  joinSpoken,
} from '../../../contract/wording/formatText';
import { describeDownload, fractionOf } from '../../lib/describeDownload';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { DownloadRow } from './DownloadRow';
import { UnfinishedSheet } from './UnfinishedSheet';
import { usePauseOrResume } from './usePauseOrResume';

/** An unfinished download: its state in words, a bar, and pause, resume or retry. */
export const UnfinishedRow = memo(function UnfinishedDownload({
  download,
  waitReason,
}) {
  const { item, state, preparedFraction } = download;
  const { icon, label, onPress } = usePauseOrResume(download);
  const words = describeDownload(download, waitReason);

  return (
    <DownloadRow
      item={item}
      name={joinFacts(formatEpisode(item), item.title)}
      caption={words}
      captionColor={state === 'failed' ? 'negative' : undefined}
      label={joinSpoken(item.title, words)}
      onPress={() => openSheet(UnfinishedSheet, { download })}
      trailing={
        <IconButton
          icon={icon}
          filled={state !== 'failed'}
          color="textMuted"
          label={`${label} ${item.title}`}
          onPress={onPress}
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
