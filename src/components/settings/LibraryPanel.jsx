import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';

export function LibraryPanel() {
  const navigation = useNavigation();
  return (
    <Panel title="Library">
      <ValueRow
        icon={Folder}
        label="Folders"
        hint="Where the server finds your files"
        onPress={() => navigation.navigate('Sources')}
      />
    </Panel>
  );
}
