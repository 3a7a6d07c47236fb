import {
  SOURCE_TYPE_NAMES,
  sourceTypesOf,
} from '/contract/wording/describeSource';
import { html, when } from '../html.js';
import { emblem } from '../parts/icon.js';
import { loadSources, sourceCards } from '../sources/sourceCards.js';
import { askForNewSource } from '../sources/sourceDialogs.js';

const typeTile = (server, type) => html`
  <button
    type="button"
    class="card"
    @click=${() => askForNewSource(server, type)}
  >
    ${emblem(type)}
    <span class="name">${SOURCE_TYPE_NAMES[type]}</span>
    <span class="supporting">Add a folder</span>
  </button>
`;

const heading = ({ sources }) => ({
  overline: 'Welcome to Porchlight',
  title: 'Where do you keep things?',
  lead: 'Add a folder, a drive or a mounted share for each kind that you have. Porchlight reads your files where they sit, and never changes them.',
  actions:
    sources.length > 0
      ? html`<a class="button filled" href="#setup-scan">Continue</a>`
      : html`<a class="button outlined" href="#setup-backups"
          >Add folders later</a
        >`,
});

const draw = ({ server, sources }) => html`
  <div class="types">
    ${sourceTypesOf(server.edition).map(type => typeTile(server, type))}
  </div>
  ${when(sources.length, () => sourceCards(server, sources))}
`;

export const openFoldersStep = () => ({ load: loadSources, heading, draw });
