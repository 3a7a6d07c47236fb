import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { aboutKind } from '../../../contract/kinds';
import { editItem, undoItemEdits } from '../../api/edits';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { ErrorText } from '../form/ErrorText';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { MatchPanel } from '../matches/MatchPanel';
import { Page } from '../nav/Page';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';
import { askToUndo } from './askToUndo';
import { EditFields } from './EditFields';
import { itemForm } from './editForm';
import { ManyAtOnce } from './ManyAtOnce';
import { Pictures } from './Pictures';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * Edits an item. If the item changes on the server before anything has been
 * typed, it calls `onOutdated`, so that the form can start afresh.
 */
export function EditItemForm({ item, edits, match, onOutdated }) {
  const navigation = useNavigation();
  const { client, views } = useServices();
  const { name, isVideo } = aboutKind(item.kind);
  const [{ initialValues, schema }] = useState(() => itemForm(item));
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(fields) {
      await editItem(client, item.id, fields);
      navigation.goBack();
      showToast({ message: 'Changes saved' });
      views.invalidate();
    },
  });
  useLeaveGuard(form.isDirty);

  const isOutdated =
    isSame(form.values, initialValues) &&
    !isSame(itemForm(item).initialValues, initialValues);
  useEffect(() => {
    if (isOutdated) {
      onOutdated();
    }
  }, [isOutdated, onOutdated]);

  async function undo() {
    await undoItemEdits(client, item.id);
    await views.invalidate();
  }

  return (
    <Page
      overline={item.title}
      title={`Edit ${name}`}
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {(isVideo || item.kind === 'series') && <Pictures item={item} />}
      {match && <MatchPanel match={match} />}
      {item.kind === 'series' && (
        <Txt variant="supporting" color="textMuted">
          Genres, moods and the age rating apply to every episode, later ones
          too.
        </Txt>
      )}
      <EditFields form={form} />
      {edits.folders.length > 0 && (
        <ManyAtOnce item={item} folders={edits.folders} />
      )}
      {edits.editedFields.length > 0 && (
        <Button
          variant="outlined"
          destructive
          label="Undo my corrections"
          onPress={() => askToUndo(item.title, undo)}
        />
      )}
    </Page>
  );
}
