import { html, repeat, when } from '../html.js';

/** A large light title under an overline, with a `lead` and `actions` if any. */
export const pageHeading = ({ overline, title, lead, actions }) => html`
  <div class="heading">
    <div>
      <p class="overline">${overline}</p>
      <h1>${title}</h1>
      ${when(lead, () => html`<p class="lead">${lead}</p>`)}
    </div>
    ${when(actions, () => html`<div class="actions">${actions}</div>`)}
  </div>
`;

/** A card under an overline. */
export const panel = (title, content) => html`
  <section class="panel" aria-label=${title}>
    <h2 class="overline">${title}</h2>
    <div class="card">${content}</div>
  </section>
`;

/** A name over its second line, between whatever leads and trails the row. */
export const row = ({ leading, name, detail, trailing }) => html`
  <div class="row">
    ${leading}
    <div class="words">
      <p class="name">${name}</p>
      <p class="supporting">${detail}</p>
    </div>
    ${trailing}
  </div>
`;

/** Buttons that trail a row, and stay together when it wraps. */
export const rowActions = (...buttons) =>
  html`<div class="actions">${buttons}</div>`;

export const rowCard = parts => html`<div class="card">${row(parts)}</div>`;

/**
 * A panel of rows, or nothing if there are none. Each is given as the parts of a
 * `row`. One that also has an `id` keeps its focus when the list changes.
 */
export function listPanel(title, rows, footnote) {
  const keyOf = ({ id }, index) => id ?? index;
  const list = html`<ul class="divided">
    ${repeat(rows, keyOf, parts => html`<li>${row(parts)}</li>`)}
    ${when(
      footnote,
      () => html`<li><p class="supporting">${footnote}</p></li>`,
    )}
  </ul>`;
  return when(rows.length, () => panel(title, list));
}
