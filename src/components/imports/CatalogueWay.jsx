import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { IMDB_CREDIT } from '../../../contract/wording/importProducts';
import { useIsAway } from '../../hooks/useIsAway';
import { openSheet } from '../../stores/sheets';
import { ValueRow } from '../ui/ValueRow';
import { PlaceRow } from './PlaceRow';
import { useNewImport } from './useNewImport';
import { WayPanel } from './WayPanel';
import { WaySheet } from './WaySheet';

const FILES =
  'The files are name.basics, title.akas, title.basics, title.crew, title.episode, title.principals and title.ratings.';
const FOLDER_QUESTION = {
  title: "Choose the folder with IMDb's files",
  message: 'Whichever of the files are there will be used.',
};

/** `places` are the folders in which the server has found IMDb's files already. */
export function CatalogueWay({ places }) {
  const isAway = useIsAway();
  const { read, chooseFolder } = useNewImport();
  const action = {
    label: isAway ? 'Choose the folder at home' : 'Choose the folder',
    disabled: isAway,
    onPress: () => chooseFolder(FOLDER_QUESTION),
  };
  return (
    <WayPanel way="catalogue">
      {places.map(place => (
        <PlaceRow key={place.path} place={place} onRead={read} />
      ))}
      <ValueRow
        icon={ListOrdered}
        label="How to add the catalogue"
        onPress={() =>
          openSheet(WaySheet, {
            way: 'catalogue',
            notes: [FILES, IMDB_CREDIT],
            action,
          })
        }
      />
    </WayPanel>
  );
}
