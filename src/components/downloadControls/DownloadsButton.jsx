import { useNavigation } from '@react-navigation/native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useDownloads } from '../../hooks/useDownloads';
import {
  fractionOf,
  isDone,
  overallStatusOf,
  withTheirBatches,
} from '../../lib/describeDownload';
import { iconSize, layout } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Press } from '../ui/Press';
import { DownloadGlyph } from './DownloadGlyph';

/** The header's way to Downloads. It is a ring while any is under way, and warns of a failure. */
export function DownloadsButton() {
  const navigation = useNavigation();
  const downloads = useDownloads(({ all }) => all());
  const unfinished = downloads.filter(download => !isDone(download));
  const status = overallStatusOf(unfinished);

  return (
    <Press
      label={joinSpoken('Downloads', status !== 'none' && status)}
      onPress={() => navigation.navigate('Downloads')}
    >
      <Disc size={layout.minTarget}>
        <DownloadGlyph
          status={status}
          fraction={fractionOf(withTheirBatches(unfinished, downloads))}
          size={iconSize.regular}
        />
      </Disc>
    </Press>
  );
}
