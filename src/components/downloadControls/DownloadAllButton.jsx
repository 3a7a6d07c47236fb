import { StyleSheet } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { DownloadGlyph } from './DownloadGlyph';
import { useDownloadControl } from './useDownloadControl';

/**
 * Downloads a whole season or playlist, from the top of its list. It shows
 * `label` until the download is asked for.
 */
export function DownloadAllButton({ target, label }) {
  const control = useDownloadControl(target);
  const { status, fraction } = control;
  const wording = status === 'none' ? label : control.label;

  return (
    <Press
      feedback="row"
      label={wording}
      onPress={control.press}
      style={styles.button}
    >
      <DownloadGlyph status={status} fraction={fraction} color="brand" />
      <Txt variant="itemName" color="brand">
        {wording}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.minTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: layout.pageEdge,
  },
});
