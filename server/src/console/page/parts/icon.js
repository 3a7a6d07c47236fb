import createElement from '/lucide/createElement.mjs';
import { guard, html } from '../html.js';
import * as ICONS from './icons.js';

const ATTRIBUTES = { class: 'icon', 'aria-hidden': true };

/** The element is made again only when its name changes, not at each redraw. */
export const icon = name =>
  guard([name], () => createElement(ICONS[name], ATTRIBUTES));

/** An icon on a soft disc. */
export const emblem = name => html`<span class="emblem">${icon(name)}</span>`;
