import { StackActions, useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Tv from 'lucide-react-native/icons/tv';
import { joinFacts } from '../../../contract/wording/formatText';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { FolderSheet } from './FolderSheet';

function hintOf({ folder, edits: { genres = [], moods = [], ageRating } }) {
  return (
    joinFacts(...genres, ...moods, ageRating) ||
    (folder ? 'Folder' : 'Top folder')
  );
}

/** Offers to edit the item's whole series, or any folder that it lies in. */
export function ManyAtOnce({ item, folders }) {
  const navigation = useNavigation();
  const editSeries = () =>
    navigation.dispatch(
      StackActions.push('EditItem', { itemId: item.seriesId }),
    );

  return (
    <Panel
      title="Change many at once"
      footer="Sets genres, moods or an age rating for everything inside."
    >
      {item.kind === 'episode' && (
        <ValueRow
          icon={Tv}
          label={item.seriesTitle}
          hint="The whole series"
          onPress={editSeries}
        />
      )}
      {folders.map(folder => (
        <ValueRow
          key={folder.folder}
          icon={Folder}
          label={folder.name}
          hint={hintOf(folder)}
          onPress={() => openSheet(FolderSheet, { folder })}
        />
      ))}
    </Panel>
  );
}
