import { describeProblemCount } from '/contract/wording/describeSource';
import { html } from '../html.js';
import { openPagedDialog } from '../parts/pagedDialog.js';

/** Lists every file of a source that could not be read, with the reason. */
export const showProblems = source =>
  openPagedDialog({
    title: describeProblemCount(source.problemCount),
    message: `In ${source.path}. A file leaves this list once it is fixed or removed.`,
    route: `sources/${source.id}/problems`,
    drawItem: ({ path, reason }) => html`
      <p class="path">${path}</p>
      <p class="supporting">${reason}</p>
    `,
  });
