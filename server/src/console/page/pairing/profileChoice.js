import { redraw } from '../drawing.js';
import { html, when } from '../html.js';
import { chips } from '../parts/controls.js';

/**
 * A dialog's choice of the profiles that a device may see. `chosenIds()` is
 * null for all of them, and `initialIds` itself until something is changed.
 */
export function createProfileChoice(profiles, initialIds = null) {
  let isAll = !initialIds;
  let tickedIds = initialIds ?? [];

  function tick(id, isTicked) {
    const others = tickedIds.filter(other => other !== id);
    tickedIds = isTicked ? [...others, id] : others;
  }

  function chooseReach(reach) {
    isAll = reach === 'all';
    redraw();
  }

  const profileChip = ({ id, name }) => html`
    <label class="chip">
      <input
        type="checkbox"
        ?checked=${tickedIds.includes(id)}
        @change=${({ target }) => tick(id, target.checked)}
      />
      <span>${name}</span>
    </label>
  `;

  const profileChips = () => html`
    <fieldset>
      <legend class="label">Choose one or more</legend>
      <div class="chips">${profiles.map(profileChip)}</div>
    </fieldset>
  `;

  const draw = () => [
    chips({
      legend: 'The device sees',
      name: 'reach',
      options: [
        { value: 'all', label: 'All profiles' },
        { value: 'chosen', label: 'Only some' },
      ],
      chosen: isAll ? 'all' : 'chosen',
      onChange: chooseReach,
    }),
    when(!isAll, profileChips),
  ];

  return { draw, chosenIds: () => (isAll ? null : tickedIds) };
}
