import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { IconButton } from '../ui/IconButton';

/** Leaves a pushed screen. Over artwork, use the 'frosted' variant. */
export function BackButton(buttonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      glyphSize={24}
      label="Back"
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}
