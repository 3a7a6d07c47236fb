import FolderSearch from 'lucide-react-native/icons/folder-search';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { describeError } from '../../api/ApiError';
import { useIsAway } from '../../hooks/useIsAway';
import { ValueRow } from '../ui/ValueRow';
import { PlaceRow } from './PlaceRow';
import { useNewImport } from './useNewImport';
import { WayPanel } from './WayPanel';

const FOLDER_QUESTION = {
  title: "Choose the other server's data folder",
  message:
    'A folder above it works too. It is only read, and the server can keep running.',
};

function describeSearch({ isLoading, data }) {
  if (isLoading) {
    return 'Looking in the usual places…';
  }
  return data?.length === 0 ? 'None found in the usual places' : undefined;
}

/** The servers that the `search` of the usual places found, and a way to any other. */
export function ServerWay({ search }) {
  const isAway = useIsAway();
  const { read, chooseFolder } = useNewImport();

  if (isAway) {
    return <WayPanel way="server" />;
  }
  return (
    <WayPanel way="server">
      {search.servers.map(place => (
        <PlaceRow key={place.path} place={place} onRead={read} />
      ))}
      {search.error && (
        <ValueRow
          icon={RefreshCw}
          label="Look in the usual places"
          hint={describeError(search.error)}
          onPress={search.refresh}
        />
      )}
      <ValueRow
        icon={FolderSearch}
        label="Choose a data folder"
        hint={describeSearch(search)}
        onPress={() => chooseFolder(FOLDER_QUESTION)}
      />
    </WayPanel>
  );
}
