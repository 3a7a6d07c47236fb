import Undo from 'lucide-react-native/icons/undo-2';
import { ImportPage } from '../components/imports/ImportPage';
import { useImports } from '../components/imports/useImports';
import { Page } from '../components/nav/Page';
import { EmptyState } from '../components/ui/EmptyState';
import { ViewStates } from '../components/ui/ViewStates';

export default function ImportScreen({ navigation, route }) {
  const view = useImports();
  const listed = view.data?.find(({ id }) => id === route.params.importId);

  if (listed) {
    // The key drops the choices once they have been run, so that a second run
    // does not add the same new profiles again.
    return <ImportPage key={listed.startedAt} view={view} listed={listed} />;
  }
  return (
    <Page title="Import">
      <ViewStates view={view} padded>
        {() => (
          <EmptyState
            icon={Undo}
            title="This import has been taken back"
            hint="You can bring the same folder in again at any time."
            action={{ label: 'Back to Move in', onPress: navigation.goBack }}
          />
        )}
      </ViewStates>
    </Page>
  );
}
