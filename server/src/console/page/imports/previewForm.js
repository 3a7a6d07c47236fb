import { isCatalogue } from '/contract/wording/importProducts';
import { redraw } from '../drawing.js';
import { html } from '../html.js';
import { submitButton, submitTo } from '../parts/controls.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { createAccountChoices } from './accountChoices.js';
import { repeatSwitch } from './repeatSwitch.js';
import { runImport } from './requests.js';

const NO_MATCH = html`<p class="lead">
  None of its files are in your library. Add the folders that hold them, then
  choose "Read again".
</p>`;

/** Gives `draw(profiles)`: the choices to make before an import runs. */
export function createPreviewForm(found, firstProfiles) {
  // A catalogue is worth having even so, since it serves later arrivals too.
  if (found.matchedCount === 0 && !isCatalogue(found.product)) {
    return () => NO_MATCH;
  }
  const accounts = createAccountChoices(found, firstProfiles);
  let { repeatsDaily } = found;
  const starting = createTask(fields =>
    runImport(found, { ...accounts.toRun(fields), repeatsDaily }),
  );

  function setRepeats(isOn) {
    repeatsDaily = isOn;
    redraw();
  }

  return profiles => html`
    <form class="divided" @submit=${submitTo(starting)}>
      ${accounts.draw(profiles)}
      <div class="closing">
        ${errorText(starting.error)}
        ${repeatSwitch({ ...found, repeatsDaily }, setRepeats)}
        ${submitButton('Start import', starting)}
      </div>
    </form>
  `;
}
