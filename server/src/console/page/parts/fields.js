import { html, repeat } from '../html.js';
import { icon } from './icon.js';

/** One choice among more `options` than chips could hold, each `{ value, label }`. */
export function selectField({ label, name, options, chosen, onChange }) {
  const option = each =>
    html`<option value=${each.value} ?selected=${each.value === chosen}>
      ${each.label}
    </option>`;
  return html`
    <label class="field select">
      <span class="label">${label}</span>
      <select name=${name} @change=${({ target }) => onChange?.(target.value)}>
        ${repeat(options, ({ value }) => value, option)}
      </select>
      ${icon('down')}
    </label>
  `;
}

export const pinField = label => html`
  <label class="field">
    <span class="label">${label}, 4 digits</span>
    <input
      class="pin"
      name="pin"
      required
      inputmode="numeric"
      autocomplete="off"
    />
  </label>
`;

export const switchRow = ({ label, hint, isOn, onChange }) => html`
  <button
    class="switch"
    type="button"
    role="switch"
    aria-checked=${isOn}
    @click=${() => onChange(!isOn)}
  >
    <span class="track"></span>
    <span>${label}<br /><span class="supporting">${hint}</span></span>
  </button>
`;
