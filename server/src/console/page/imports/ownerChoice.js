import { redraw } from '../drawing.js';
import { html } from '../html.js';
import { chips } from '../parts/controls.js';

const NONE = '';

const OWNER_HINT =
  "It becomes the owner's profile, which manages Porchlight and opens with a PIN.";
const NONE_HINT =
  'Only details and pictures come over for now. Make your profile on the phone, then choose "Change profiles" under Imports to bring the history.';

/** A form's `ownerId` field, for a server that has no profile yet. */
export function createOwnerChoice(accounts) {
  let chosenId = accounts.length === 1 ? accounts[0].id : null;

  const draw = () => html`
    <div class="stack">
      ${chips({
        legend: 'Which account is yours?',
        name: 'ownerId',
        options: [
          ...accounts.map(({ id, name }) => ({ value: id, label: name })),
          { value: NONE, label: 'None of these' },
        ],
        chosen: chosenId,
        onChange(id) {
          chosenId = id;
          redraw();
        },
      })}
      <p class="supporting">${chosenId === NONE ? NONE_HINT : OWNER_HINT}</p>
    </div>
  `;

  return { draw, chosenId: () => chosenId };
}
