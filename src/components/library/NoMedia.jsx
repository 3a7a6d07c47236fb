import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useSession } from '../../hooks/useSession';
import { EmptyState } from '../ui/EmptyState';
import { useAddFolderAction } from './useAddFolderAction';

// The screen checks for new media by itself, since folders are often added at
// the computer.
const LOOK_AGAIN_MS = 5000;

/** Explains an empty library, or the empty part that `title` names. The owner can add a folder. */
export function NoMedia({ hasSources, title }) {
  const { server } = useSession();
  useRefreshEvery(LOOK_AGAIN_MS);
  const addFolder = useAddFolderAction();
  const words = hasSources
    ? {
        title,
        hint: `New files appear as soon as ${server?.name} finds them in its folders.`,
      }
    : {
        title: 'Add folders on your server',
        hint: `Once ${server?.name} knows where your movies, TV, music and photos are, they appear here.`,
      };

  return <EmptyState icon={FolderOpen} action={addFolder} {...words} />;
}
