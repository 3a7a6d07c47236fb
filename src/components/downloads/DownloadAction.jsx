import { isDownloadable } from '../../lib/downloadGroups';
import { DetailAction } from '../detail/DetailAction';
import { DownloadGlyph } from './DownloadGlyph';
import { itemTarget } from './targets';
import { useDownloadControl } from './useDownloadControl';

/** Download in Detail's action row, for the kinds that have it. */
export function DownloadAction({ item }) {
  const { standing, fraction, label, press } = useDownloadControl(
    itemTarget(item),
  );
  return (
    isDownloadable(item) && (
      <DetailAction
        glyph={
          <DownloadGlyph
            standing={standing}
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
