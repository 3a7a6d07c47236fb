import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';

/** An empty state's way to Folders, which only the owner has. */
export function useAddFolderAction() {
  const navigation = useNavigation();
  const { profile } = useSession();
  const onPress = () => navigation.navigate('Sources');
  return profile?.isOwner ? { label: 'Add a folder', onPress } : undefined;
}
