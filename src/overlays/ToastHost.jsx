import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../components/form/AboveKeyboard';
import { Arrive } from '../components/ui/Arrive';
import { Button } from '../components/ui/Button';
import { Frosted } from '../components/ui/Frosted';
import { Txt } from '../components/ui/Txt';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useStore } from '../hooks/useStore';
import { pauseTaps } from '../stores/tapPause';
import { clearToasts, dismissToast, toastStore } from '../stores/toasts';
import { timings } from '../theme/motion';
import { layout, radius, space } from '../theme/tokens';
import { stayMsOf } from './toastStay';

function Toast({ id, message, undo }) {
  const overDock = useSafeAreaInsets().bottom + layout.toastBottom;
  const marginBottom = useIsKeyboardOpen() ? space.lg : overDock;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), stayMsOf({ undo }));
    return () => clearTimeout(timer);
  }, [id, undo]);

  function takeBack() {
    pauseTaps();
    dismissToast(id);
    undo();
  }

  return (
    <Arrive
      timing={timings.toast}
      rise={16}
      style={[styles.place, { marginBottom }, !undo && styles.untouchable]}
    >
      <Frosted radius={radius.sheet} style={styles.pill}>
        <Txt role="alert" variant="itemName" style={styles.message}>
          {message}
        </Txt>
        {undo && (
          <Button
            variant="plain"
            label="Undo"
            onPress={takeBack}
            style={styles.undo}
          />
        )}
      </Frosted>
    </Arrive>
  );
}

export function ToastHost() {
  const toast = useStore(toastStore, toasts => toasts[0]);
  useEffect(() => clearToasts, []);
  return (
    <AboveKeyboard
      testID="toasts"
      style={[StyleSheet.absoluteFill, styles.stage]}
    >
      {toast && <Toast key={toast.id} {...toast} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  place: { alignSelf: 'center', maxWidth: '82%' },
  untouchable: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xl,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  undo: { marginRight: -space.md },
});
