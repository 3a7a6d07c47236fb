// lit-html writes every value as text, so no name or path can become markup.
export { html, nothing, render } from '/lit-html/lit-html.js';
export { guard } from '/lit-html/directives/guard.js';
export { keyed } from '/lit-html/directives/keyed.js';
export { live } from '/lit-html/directives/live.js';
export { repeat } from '/lit-html/directives/repeat.js';
export { when } from '/lit-html/directives/when.js';
