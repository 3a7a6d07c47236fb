import { useNavigation } from '@react-navigation/native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useDownloads } from '../../hooks/useDownloads';
import {
  fractionOf,
  isDone,
  standingOf,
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
  const standing = standingOf(unfinished);

  return (
    <Press
      label={joinSpoken('Downloads', standing !== 'none' && standing)}
      onPress={() => navigation.navigate('Downloads')}
    >
      <Disc size={layout.minTarget}>
        <DownloadGlyph
          standing={standing}
          fraction={fractionOf(withTheirBatches(unfinished, downloads))}
          size={iconSize.regular}
        />
      </Disc>
    </Press>
  );
}
