import { useReducer } from 'react';
import { FILM_AND_TV_WORKS } from '../../contract/kinds';
import { fetchMatch } from '../api/catalogue';
import { fetchEdits } from '../api/edits';
import { fetchItem } from '../api/items';
import { EditItemForm } from '../components/edit/EditItemForm';
import { Page } from '../components/nav/Page';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';

async function loadItem(client, itemId, options) {
  const [item, edits] = await Promise.all([
    fetchItem(client, itemId, options),
    fetchEdits(client, itemId, options),
  ]);
  const hasMatch = FILM_AND_TV_WORKS.includes(item.kind);
  const match = hasMatch ? await fetchMatch(client, itemId, options) : null;
  return { item, edits, match };
}

export default function EditItemScreen({ route }) {
  const { itemId } = route.params;
  const [formKey, renewForm] = useReducer(key => key + 1, 0);
  const view = useServerView(
    `edits:${itemId}`,
    (client, signal) => loadItem(client, itemId, { signal }),
    { keep: false },
  );

  if (!view.data) {
    return (
      <Page title="Edit">
        <ViewStates view={view} padded />
      </Page>
    );
  }
  return <EditItemForm key={formKey} {...view.data} onOutdated={renewForm} />;
}
