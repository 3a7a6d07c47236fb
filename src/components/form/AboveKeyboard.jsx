import { KeyboardAvoidingView, Platform } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';

/**
 * A view as tall as the window whose content ends above the keyboard. Android
 * needs it too, since an edge-to-edge window keeps its height.
 */
export function AboveKeyboard(viewProps) {
  const isKeyboardOpen = useIsKeyboardOpen();
  // Android reports a closed keyboard as being as tall as the system's bars.
  const enabled = isKeyboardOpen || Platform.OS !== 'android';

  return (
    <KeyboardAvoidingView behavior="padding" enabled={enabled} {...viewProps} />
  );
}
