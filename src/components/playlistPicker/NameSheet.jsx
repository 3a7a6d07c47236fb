import { playlistName } from '../../../contract/playlists';
import { createPlaylist } from '../../api/playlists';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { PLAYLIST_VIEWS } from '../../playlists/createPlaylists';
import { renaming } from '../../playlists/playlistEdits';
import { closeAllSheets } from '../../stores/sheets';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

function NameSheet({ name = '', submitLabel, onSave, ...sheetProps }) {
  const form = useForm({
    schema: playlistName,
    initialValues: { name },
    refusalField: 'name',
    async onSubmit(fields) {
      await onSave(fields.name);
      closeAllSheets();
    },
  });

  return (
    <Sheet
      isDirty={form.isDirty}
      footer={
        <Button
          label={submitLabel}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
      {...sheetProps}
    >
      <Field label="Name" autoFocus selectTextOnFocus {...form.field('name')} />
    </Sheet>
  );
}

/** Makes a playlist, of the ids that `findItemIds()` resolves to if it is given. */
export function NewPlaylistSheet({ subtitle, findItemIds, onCreated }) {
  const { client, views } = useServices();

  async function create(name) {
    const itemIds = await findItemIds?.();
    const playlist = await createPlaylist(client, { name, itemIds });
    views.invalidate(PLAYLIST_VIEWS);
    onCreated(playlist);
  }

  return (
    <NameSheet
      title="New playlist"
      subtitle={subtitle}
      submitLabel="Create playlist"
      onSave={create}
    />
  );
}

export function RenamePlaylistSheet({ playlist }) {
  const { playlists } = useServices();
  return (
    <NameSheet
      title="Rename playlist"
      name={playlist.name}
      submitLabel="Save name"
      onSave={name => playlists.change(playlist.id, renaming(name))}
    />
  );
}
