import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { Txt } from '../components/ui/Txt';
import { closeSheet } from './sheets';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
}) {
  const answers = (
    <>
      <Button
        label={confirmLabel}
        destructive={destructive}
        onPress={onConfirm}
      />
      <Button variant="outlined" label={cancelLabel} onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={title} footer={answers}>
      {Boolean(message) && <Txt color="textMuted">{message}</Txt>}
    </Sheet>
  );
}
