import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from './controls.js';
import { openDialog } from './dialog.js';
import { errorText, loading } from './states.js';
import { createTask } from './task.js';

const PAGE_SIZE = 200;

/** A dialog that lists what a paged `route` gives, each item as `drawItem` has it. */
export function openPagedDialog({ title, message, route, drawItem }) {
  const items = [];
  let cursor = null;

  const more = createTask(async () => {
    const page = await api.get(route, {
      limit: PAGE_SIZE,
      ...(cursor && { cursor }),
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  });

  const moreButton = () =>
    button({
      label: more.error ? 'Try again' : 'Show more',
      isBusy: more.isBusy,
      onClick: more.run,
    });

  more.run();
  openDialog({
    title,
    message,
    isWide: true,
    draw: () => html`
      <ul class="divided">
        ${items.map(item => html`<li>${drawItem(item)}</li>`)}
      </ul>
      ${when(more.isBusy && items.length === 0, loading)}
      ${errorText(more.error)} ${when(cursor || more.error, moreButton)}
    `,
  });
}
