import { mount } from '../drawing.js';
import { html, when } from '../html.js';
import { refresh } from '../view.js';
import { button, submitTo } from './controls.js';
import { errorText } from './states.js';
import { createTask } from './task.js';

export function closeDialogs() {
  document.querySelectorAll('dialog').forEach(dialog => dialog.close());
}

/**
 * Shows `draw()` in a modal dialog. With `onConfirm(fields)` it is a form,
 * which closes once that has succeeded, and otherwise shows why it has not.
 */
export function openDialog({
  title,
  message,
  draw,
  confirmLabel,
  destructive = false,
  isWide = false,
  onConfirm,
}) {
  const dialog = document.createElement('dialog');
  const close = () => dialog.close();
  const form = createTask(async fields => {
    await onConfirm(fields);
    await refresh();
    close();
  });
  const confirmButton = () =>
    button({
      label: confirmLabel,
      look: destructive ? 'filled destructive' : 'filled',
      isBusy: form.isBusy,
    });

  const unmount = mount(
    dialog,
    () => html`
      <form @submit=${submitTo(form)}>
        <header>
          <h2>${title}</h2>
          ${when(message, () => html`<p class="lead">${message}</p>`)}
        </header>
        ${when(draw, () => html`<div class="body">${draw()}</div>`)}
        <footer>
          ${errorText(form.error)}
          <div class="actions">
            ${button({ label: onConfirm ? 'Cancel' : 'Close', onClick: close })}
            ${when(onConfirm, confirmButton)}
          </div>
        </footer>
      </form>
    `,
  );

  dialog.ariaLabel = title;
  dialog.classList.toggle('wide', isWide);
  dialog.addEventListener('close', () => {
    unmount();
    dialog.remove();
  });
  document.body.append(dialog);
  dialog.showModal();
}
