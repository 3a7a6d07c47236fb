import {
  describeImport,
  isImportBusy,
  isTakingBack,
  nameImport,
} from '/contract/wording/describeImport';
import { isCatalogue } from '/contract/wording/importProducts';
import { html, keyed, nothing, when } from '../html.js';
import { destructiveButton, plainButton } from '../parts/controls.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { row, rowActions } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { outcome } from './outcome.js';
import { createPreviewForm } from './previewForm.js';
import {
  askToTakeBack,
  cardIdOf,
  discard,
  readFolder,
  runImport,
} from './requests.js';
import { unmatchedButton } from './unmatched.js';

// It may be a taking back that failed, so a new try goes no further than the preview.
const AGAIN_BY_STATE = {
  ready: { label: 'Read again', act: readFolder },
  failed: { label: 'Try again', act: readFolder },
  done: { label: 'Run again', act: runImport },
};

export const productEmblem = ({ product }) =>
  emblem(isCatalogue(product) ? 'catalogue' : 'server');

function actionsOf(found, again) {
  const name = nameImport(found);
  return rowActions(
    when(AGAIN_BY_STATE[found.state], ({ label }) =>
      plainButton(label, name, () => again.run(found)),
    ),
    found.startedAt
      ? destructiveButton('Take back', name, () => askToTakeBack(found))
      : destructiveButton('Discard', name, () => discard(found)),
  );
}

function status(found, again) {
  const { label, detail, isTrouble, fraction } = describeImport(found);
  const progress = () =>
    html`<progress
      aria-label=${detail}
      value=${fraction || nothing}
    ></progress>`;
  const hasMisses = !isImportBusy(found) && !isTrouble && found.unmatchedCount;
  return html`
    ${when(isImportBusy(found), progress)}
    <div class="foot">
      <p role="status">
        <span class="badge ${isTrouble ? 'trouble' : ''}">${label}</span>
        <span>${detail}</span>
      </p>
      ${when(hasMisses, () => unmatchedButton(found))}
      ${when(!isTakingBack(found), () => actionsOf(found, again))}
    </div>
  `;
}

const heading = found =>
  row({
    leading: productEmblem(found),
    name: nameImport(found),
    detail: [
      found.path,
      when(found.doneAt, at => html`<br />Last run ${formatMoment(at)}`),
    ],
  });

/** Gives `draw(found, profiles)`: the card of one import, in whatever state it is. */
export function createImportCard() {
  const again = createTask(found => AGAIN_BY_STATE[found.state].act(found));
  let form = null;

  // The form outlives each refresh, unless a new reading has matched other files.
  function formFor(found, profiles) {
    const { state, matchedCount } = found;
    if (state !== 'ready') {
      return null;
    }
    return form?.matchedCount === matchedCount
      ? form
      : { matchedCount, draw: createPreviewForm(found, profiles) };
  }

  return (found, profiles) => {
    form = formFor(found, profiles);
    return html`
      <li
        id=${cardIdOf(found)}
        class="card source import"
        aria-label=${nameImport(found)}
        tabindex="-1"
      >
        ${heading(found)} ${status(found, again)} ${errorText(again.error)}
        ${keyed(form, form?.draw(profiles))}
        ${when(found.state === 'done', () => outcome(found, profiles))}
      </li>
    `;
  };
}
