import { html, nothing, when } from '../html.js';
import { icon } from './icon.js';

/**
 * A pill. `look` is 'filled', 'outlined' or 'plain', with 'destructive' if it
 * is. `about` tells a screen reader which of several like it this one is.
 * Without `onClick` it submits its form.
 */
export const button = ({
  label,
  about,
  look = 'outlined',
  iconName,
  isBusy = false,
  onClick,
}) => html`
  <button
    class="button ${look}"
    type=${onClick ? 'button' : 'submit'}
    aria-label=${about ? `${label}: ${about}` : nothing}
    aria-busy=${isBusy}
    @click=${onClick}
  >
    ${when(iconName, icon)}${label}
  </button>
`;

export const plainButton = (label, about, onClick) =>
  button({ label, about, look: 'plain', onClick });

export const destructiveButton = (label, about, onClick) =>
  button({ label, about, look: 'plain destructive', onClick });

/** The pill at the foot of a form, which is busy while `task` runs. */
export const submitButton = (label, task) =>
  html`<div class="actions onward">
    ${button({ label, look: 'filled', isBusy: task.isBusy })}
  </div>`;

/** A pill that opens the file chooser, and runs `task` with the chosen file. */
export const fileButton = ({
  label,
  about,
  look = 'outlined',
  accept,
  task,
}) => html`
  <label class="button ${look}" aria-busy=${task.isBusy}>
    ${label}
    <input
      type="file"
      accept=${accept}
      aria-label=${about ? `${label}: ${about}` : nothing}
      @change=${({ target }) => {
        const [file] = target.files;
        // Otherwise choosing the same file again would be no change.
        target.value = '';
        return file && task.run(file);
      }}
    />
  </label>
`;

/** One choice among `options`, each `{ value, label }`, as a form's field. */
export function chips({ legend, name, options, chosen, onChange }) {
  const chip = ({ value, label }) => html`
    <label class="chip">
      <input
        type="radio"
        required
        name=${name}
        value=${value}
        ?checked=${value === chosen}
        @change=${() => onChange?.(value)}
      />
      <span>${label}</span>
    </label>
  `;
  return html`
    <fieldset>
      <legend class="label">${legend}</legend>
      <div class="chips">${options.map(chip)}</div>
    </fieldset>
  `;
}

/** A form's submit handler, which runs `task` with the fields by name. */
export const submitTo = task => event => {
  event.preventDefault();
  task.run(Object.fromEntries(new FormData(event.target)));
};

const isEdited = input =>
  input.type === 'radio'
    ? input.checked && !input.defaultChecked
    : input.value !== input.defaultValue;

/**
 * The same for a form whose defaults are what is saved. It gives only what was
 * edited, so that it never undoes what a phone has changed meanwhile.
 */
export const submitChangesTo = task => async event => {
  event.preventDefault();
  const form = event.target;
  const edited = [...form.querySelectorAll('input')].filter(isEdited);
  await task.run(
    Object.fromEntries(edited.map(({ name, value }) => [name, value])),
  );
  if (!task.isBusy && !task.error) {
    // An input that was once edited follows its default again only after this.
    form.reset();
  }
};
