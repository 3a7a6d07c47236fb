import { useNavigation } from '@react-navigation/native';
import { addImport, fetchPlaces } from '../../api/imports';
import { useServices } from '../../hooks/useServices';
import { closeAllSheets, openSheet } from '../../stores/sheets';
import { FolderBrowserSheet } from '../sources/FolderBrowserSheet';
import { PlacesSheet } from './PlacesSheet';
import { IMPORTS_KEY } from './useImports';

// Data folders often lie in hidden ones, such as ~/.kodi.
const BROWSER = { confirmLabel: 'Look in this folder', withHidden: true };

/**
 * `read(path)` opens the preview of a data folder. `chooseFolder({ title, message })`
 * first asks for the folder.
 */
export function useNewImport() {
  const { client, views } = useServices();
  const navigation = useNavigation();

  async function read(path) {
    const { id } = await addImport(client, path);
    await views.invalidate(IMPORTS_KEY);
    if (navigation.isFocused()) {
      closeAllSheets();
      navigation.navigate('Import', { importId: id });
    }
  }

  function chooseFolder(question) {
    let places = [];
    async function onChoose(path) {
      places = await fetchPlaces(client, { path });
      if (places.length === 1) {
        await read(places[0].path);
      }
    }
    function onClose() {
      if (places.length > 1) {
        openSheet(PlacesSheet, { places, onRead: read });
      }
    }
    openSheet(
      FolderBrowserSheet,
      { ...question, ...BROWSER, onChoose },
      { onClose },
    );
  }

  return { read, chooseFolder };
}
