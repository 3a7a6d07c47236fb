import { isDownloadable } from '../../lib/downloadGroups';
import { DownloadGlyph } from '../downloadControls/DownloadGlyph';
import { itemTarget } from '../downloadControls/targets';
import { useDownloadControl } from '../downloadControls/useDownloadControl';
import { DetailAction } from './DetailAction';

/** Download in Detail's action row, for the kinds that have it. */
export function DownloadAction({ item }) {
  const { status, fraction, label, press } = useDownloadControl(
    itemTarget(item),
  );
  return (
    isDownloadable(item) && (
      <DetailAction
        glyph={
          <DownloadGlyph
            status={status}
            fraction={fraction}
            color="textMuted"
          />
        }
        label={label}
        onPress={press}
      />
    )
  );
}
