import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { MOVING_QUESTION } from '../../../contract/wording/describeImport';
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
      <ValueRow
        icon={PackageOpen}
        label={MOVING_QUESTION}
        hint="Bring in posters, details and history"
        onPress={() => navigation.navigate('MovingIn')}
      />
    </Panel>
  );
}
