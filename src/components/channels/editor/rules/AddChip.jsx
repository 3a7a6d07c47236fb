import Plus from 'lucide-react-native/icons/plus';
import { Chip } from '../../../ui/Chip';

export const AddChip = chipProps => <Chip icon={Plus} {...chipProps} />;
