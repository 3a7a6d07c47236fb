import { MISS_REASONS } from '/contract/wording/describeImport';
import { formatCount, joinFacts } from '/contract/wording/formatText';
import { isCatalogue, PRODUCT_NAMES } from '/contract/wording/importProducts';
import { html } from '../html.js';
import { button } from '../parts/controls.js';
import { openPagedDialog } from '../parts/pagedDialog.js';

const explain = product =>
  isCatalogue(product)
    ? 'In doubt, nothing is matched. After the import, you can pick these matches on your phone.'
    : `${PRODUCT_NAMES[product]} lists these files. Add any folder that is missing here, and the next run brings them.`;

const drawItem = ({ title, path, reason }) => html`
  <p class="path">${title}</p>
  <p class="supporting">${joinFacts(MISS_REASONS[reason], path)}</p>
`;

/** Opens the list of what an import could not match, with the reasons. */
export function unmatchedButton({ id, product, unmatchedCount }) {
  const title = `${formatCount(unmatchedCount, 'title')} did not match`;
  return button({
    label: title,
    look: 'plain',
    iconName: 'alert',
    onClick: () =>
      openPagedDialog({
        title,
        message: explain(product),
        route: `imports/${id}/unmatched`,
        drawItem,
      }),
  });
}
