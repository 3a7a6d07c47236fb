import FilePlay from 'lucide-react-native/icons/file-play';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import {
  joinFacts,
  keepUnitsWhole,
} from '../../../contract/wording/formatText';
import { iconSize, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { ourLengthOf } from './describeMatch';

/** The name and length of our own file or folder, to hold the works against. */
export function OurFile({ match }) {
  return (
    <View style={styles.line}>
      <Icon
        icon={match.kind === 'series' ? Folder : FilePlay}
        size={iconSize.small}
        color="textMuted"
        style={styles.icon}
      />
      <Txt variant="supporting" color="textMuted" style={styles.words}>
        {keepUnitsWhole(joinFacts(match.fileName, ourLengthOf(match)))}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  icon: { marginTop: space.hair },
  words: { flex: 1, minWidth: 0 },
});
