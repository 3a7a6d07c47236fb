import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { folderChoice } from '../../../contract/sources';
import { useForm } from '../../hooks/useForm';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FolderList } from './FolderList';

/**
 * Finds a folder on the server, by walking or by typing. It closes once
 * `onChoose(path)` has succeeded, and otherwise shows why it has not.
 */
export function FolderBrowserSheet({
  title,
  message,
  startPath = '',
  withHidden = false,
  confirmLabel,
  onChoose,
}) {
  const [listedPath, setListedPath] = useState(startPath);
  const form = useForm({
    schema: folderChoice,
    initialValues: { path: startPath },
    async onSubmit({ path }) {
      await onChoose(path);
      closeSheet();
    },
  });

  function goTo(path) {
    setListedPath(path);
    form.setValue('path', path);
  }

  const footer = (
    <>
      <ErrorText message={form.formError} />
      <Button
        label={confirmLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    // The key starts each folder at the top of its list.
    <Sheet
      key={listedPath}
      title={title}
      subtitle={message}
      isDirty={form.values.path !== listedPath}
      footer={footer}
    >
      <Field
        label="Folder on the server"
        placeholder="Choose or type"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('path')}
        returnKeyType="go"
        onSubmitEditing={() => goTo(form.values.path)}
        style={styles.field}
      />
      <FolderList path={listedPath} withHidden={withHidden} onOpen={goTo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { marginVertical: space.sm } });
