import { html, when } from '../html.js';
import { emblem, icon } from './icon.js';

export const loading = () =>
  html`<div class="skeleton" role="progressbar" aria-label="Loading"></div>`;

/** Trouble that concerns the whole page. */
export const notice = message =>
  html`<p class="notice" role="alert">${icon('alert')}${message}</p>`;

/** A field's or an action's error. Nothing without a message. */
export const errorText = message =>
  when(
    message,
    () => html`<p class="error" role="alert">${icon('alert')}${message}</p>`,
  );

export const emptyState = ({ iconName, title, hint }) => html`
  <div class="card empty">
    ${emblem(iconName)}
    <h2 class="name">${title}</h2>
    <p class="supporting">${hint}</p>
  </div>
`;
