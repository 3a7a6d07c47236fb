import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../contract/wording/formatText';
import { editFolder, undoFolderEdits } from '../../api/edits';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { closeSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { askToUndo } from './askToUndo';
import { EditFields } from './EditFields';
import { folderForm } from './editForm';

/** Sets genres, moods or a rating for everything in a folder. */
export function FolderSheet({ folder }) {
  const { client, views } = useServices();
  const form = useForm({
    ...folderForm(folder.edits),
    isEditing: true,
    async onSubmit(changes) {
      const { itemCount } = await editFolder(client, folder, changes);
      await finish();
      showToast({ message: `Changed ${formatCount(itemCount, 'item')}` });
    },
  });

  async function finish() {
    await views.invalidate();
    closeSheet();
  }

  async function undo() {
    await undoFolderEdits(client, folder);
    await finish();
  }

  return (
    <Sheet
      title={`Everything in ${folder.name}`}
      subtitle="These replace what each item has, and files that arrive later get them too. An empty field is left to the files."
      isDirty={form.isDirty}
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button
            label="Apply to folder"
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={styles.fields}>
        <EditFields form={form} />
        {Object.keys(folder.edits).length > 0 && (
          <Button
            variant="plain"
            destructive
            label="Undo for this folder"
            onPress={() => askToUndo(folder.name, undo)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingVertical: space.sm },
});
