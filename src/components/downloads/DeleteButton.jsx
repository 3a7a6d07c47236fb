import Trash from 'lucide-react-native/icons/trash';
import { useServices } from '../../hooks/useServices';
import { askToDelete } from '../downloadControls/askToDelete';
import { IconButton } from '../ui/IconButton';

export function DeleteButton({ title, downloads, keeper }) {
  const services = useServices();
  return (
    <IconButton
      icon={Trash}
      color="textHint"
      label={`Delete ${title}`}
      onPress={() =>
        askToDelete(services.downloads, { title, downloads, keeper })
      }
    />
  );
}
