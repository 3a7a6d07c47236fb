import { toastOnFailure } from '../../stores/toastOnFailure';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';

/** Asks whether to drop the corrections to `name`, and runs `undo` if so. */
export async function askToUndo(name, undo) {
  const isAgreed = await confirm({
    title: 'Undo your corrections?',
    message: `${name} goes back to what its files say.`,
    confirmLabel: 'Undo corrections',
    destructive: true,
  });
  if (isAgreed && (await toastOnFailure(undo()))) {
    showToast({ message: 'Corrections undone' });
  }
}
