import { StackActions, useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { fetchItem, itemViewKey } from '../../api/items';
import { useServerView } from '../../hooks/useServerView';
import { albumOf, photoFactsOf } from '../../lib/photoFacts';
import { space } from '../../theme/tokens';
import {
  formatCameraTime,
  formatDate,
  formatWeekday,
} from '../../utils/formatDate';
import { MenuRow } from '../ui/MenuRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';
import { ViewStates } from '../ui/ViewStates';

function Facts({ item }) {
  const navigation = useNavigation();
  const showAlbum = () =>
    navigation.dispatch(StackActions.push('PhotoAlbum', albumOf(item)));
  return (
    <>
      <Panel style={styles.facts}>
        {photoFactsOf(item).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Panel>
      {item.kind === 'photo' && item.file && (
        <MenuRow icon={Images} label="Go to album" onPress={showAlbum} />
      )}
    </>
  );
}

/** When and how a photo or a clip was shot, and its file. */
export function PhotoDetailsSheet({ item: { id, takenAt } }) {
  const view = useServerView(
    itemViewKey(id),
    (client, signal) => fetchItem(client, id, { signal }),
    { keep: false },
  );
  return (
    <Sheet
      title={formatDate(takenAt)}
      subtitle={joinFacts(formatWeekday(takenAt), formatCameraTime(takenAt))}
    >
      <ViewStates view={view} padded>
        {item => <Facts item={item} />}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: space.xs },
});
