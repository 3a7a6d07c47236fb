import { useReducer } from 'react';
import { fetchEdits } from '../api/edits';
import { fetchItem } from '../api/items';
import { EditItemForm } from '../components/edit/EditItemForm';
import { Page } from '../components/nav/Page';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';

export default function EditItemScreen({ route }) {
  const { itemId } = route.params;
  const [formKey, renewForm] = useReducer(key => key + 1, 0);
  const view = useServerView(
    `edits:${itemId}`,
    (client, signal) =>
      Promise.all([
        fetchItem(client, itemId, { signal }),
        fetchEdits(client, itemId, { signal }),
      ]),
    { keep: false },
  );

  if (!view.data) {
    return (
      <Page title="Edit">
        <ViewStates view={view} padded />
      </Page>
    );
  }
  const [item, edits] = view.data;
  return (
    <EditItemForm
      key={formKey}
      item={item}
      edits={edits}
      onOutdated={renewForm}
    />
  );
}
