import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { EmptyState } from '../ui/EmptyState';

const LOOK_AGAIN_MS = 5000;

/** Folders are often added at the computer, with the phone lying beside it. */
function useLookAgain() {
  const { views } = useServices();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => views.invalidate(), LOOK_AGAIN_MS);
      return () => clearInterval(timer);
    }, [views]),
  );
}

/** Explains an empty library, or the empty part that `title` names. The owner can add a folder. */
export function NoMedia({ hasSources, title }) {
  const navigation = useNavigation();
  const { server, profile } = useSession();
  useLookAgain();
  const addFolder = {
    label: 'Add a folder',
    onPress: () => navigation.navigate('Sources'),
  };
  const words = hasSources
    ? {
        title,
        hint: `New files appear as soon as ${server?.name} finds them in its folders.`,
      }
    : {
        title: 'Add folders on your server',
        hint: `Once ${server?.name} knows where your movies, TV, music and photos are, they appear here.`,
      };

  return (
    <EmptyState
      icon={FolderOpen}
      action={profile?.isOwner ? addFolder : undefined}
      {...words}
    />
  );
}
