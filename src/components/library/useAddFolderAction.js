import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';

/** The action that opens Folders from an empty state. Only the owner gets it. */
export function useAddFolderAction() {
  const navigation = useNavigation();
  const { profile } = useSession();
  const onPress = () => navigation.navigate('Sources');
  return profile?.isOwner ? { label: 'Add a folder', onPress } : undefined;
}
