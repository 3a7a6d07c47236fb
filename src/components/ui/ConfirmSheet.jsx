import { closeSheet } from '../../stores/sheets';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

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
