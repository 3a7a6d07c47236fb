import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchFolders } from '../../api/sources';
import { useServerView } from '../../hooks/useServerView';
import { layout } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { SheetNote } from '../ui/SheetNote';
import { SheetRow } from '../ui/SheetRow';
import { ViewStates } from '../ui/ViewStates';

// A movie collection has a folder for each film, and a sheet draws every row.
const FOLDERS_AT_A_TIME = 50;

/** The folders inside one of the server's, and the way up. An empty `path` lists the drives. */
export function FolderList({ path, withHidden, onOpen }) {
  const [shownCount, setShownCount] = useState(FOLDERS_AT_A_TIME);
  const view = useServerView(
    `folders:${withHidden}:${path}`,
    (client, signal) => fetchFolders(client, path, { withHidden, signal }),
    { keep: false },
  );
  const parent = view.data?.parent;

  return (
    <View style={styles.list}>
      {path !== '' && !view.isLoading && (
        <SheetRow
          icon={ArrowUp}
          label={parent ? 'Up one folder' : 'Home folder and drives'}
          onPress={() => onOpen(parent ?? '')}
        />
      )}
      <ViewStates
        view={view}
        padded
        isEmpty={({ folders }) => folders.length === 0}
        empty={<SheetNote>No folders inside this one.</SheetNote>}
      >
        {({ folders }) =>
          folders
            .slice(0, shownCount)
            .map(folder => (
              <SheetRow
                key={folder.name}
                icon={Folder}
                label={folder.name}
                onPress={() => onOpen(folder.path)}
              />
            ))
        }
      </ViewStates>
      {view.data?.folders.length > shownCount && (
        <Button
          variant="plain"
          label="Show more"
          onPress={() => setShownCount(shownCount + FOLDERS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from jumping between one folder and the next.
  list: { minHeight: 6 * layout.controlHeight },
});
