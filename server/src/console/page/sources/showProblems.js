import { describeProblemCount } from '/contract/wording/describeSource';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { errorText, loading } from '../parts/states.js';
import { createTask } from '../parts/task.js';

const PAGE_SIZE = 200;

const problemRow = ({ path, reason }) => html`
  <li>
    <p class="path">${path}</p>
    <p class="supporting">${reason}</p>
  </li>
`;

/** Lists every file of a source that could not be read, with the reason. */
export function showProblems(source) {
  const problems = [];
  let cursor = null;

  const more = createTask(async () => {
    const page = await api.get(`sources/${source.id}/problems`, {
      limit: PAGE_SIZE,
      ...(cursor && { cursor }),
    });
    problems.push(...page.items);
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
    title: describeProblemCount(source.problemCount),
    message: `In ${source.path}. A file leaves this list once it is fixed or removed.`,
    isWide: true,
    draw: () => html`
      <ul class="divided">
        ${problems.map(problemRow)}
      </ul>
      ${when(more.isBusy && problems.length === 0, loading)}
      ${errorText(more.error)} ${when(cursor || more.error, moreButton)}
    `,
  });
}
