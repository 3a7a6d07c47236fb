import {
  MOVING_QUESTION,
  WAYS_TO_DETAILS,
} from '/contract/wording/describeImport';
import { html } from '../html.js';
import { openImports } from '../sections/imports.js';

const hasStarted = ({ state }) => state === 'importing' || state === 'done';

const onward = imports => html`
  <a class="button outlined" href="#setup-scan">Back</a>
  ${imports.length > 0 && imports.every(hasStarted)
    ? html`<a class="button filled" href="#setup-backups">Continue</a>`
    : html`<a class="button outlined" href="#setup-backups">Skip for now</a>`}
`;

function leadFor(imports) {
  const isAny = state => imports.some(found => found.state === state);
  if (isAny('ready')) {
    return 'Check the preview. Nothing changes until you start the import.';
  }
  return isAny('importing')
    ? 'The import carries on by itself, so there is no need to wait.'
    : WAYS_TO_DETAILS.server.summary;
}

const heading = ({ imports }) => ({
  title: MOVING_QUESTION,
  lead: leadFor(imports),
  actions: onward(imports),
});

export const openImportStep = () => ({ ...openImports(), heading });
