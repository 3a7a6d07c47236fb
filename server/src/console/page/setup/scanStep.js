import { api } from '../api.js';
import { html } from '../html.js';
import { missingDetailsCard } from '../imports/missingDetails.js';
import { describeScanState } from '../sources/describeScanState.js';
import { loadSources, sourceCards } from '../sources/sourceCards.js';

function wordsFor({ sources, scan }) {
  if (sources.length === 0) {
    return {
      title: 'Nothing to scan yet',
      lead: 'Go back to add a folder, or add one later from your phone.',
    };
  }
  const lead = describeScanState(scan);
  return scan.state === 'indexing'
    ? {
        title: 'Building your library',
        lead: `${lead} There is no need to wait.`,
      }
    : { title: 'Your library is ready', lead };
}

const ONWARD = html`
  <a class="button outlined" href="#setup-folders">Back</a>
  <a class="button filled" href="#setup-import">Continue</a>
`;

const load = async () => ({
  ...(await loadSources()),
  missingDetails: await api.get('missing-details'),
});

const heading = data => ({ ...wordsFor(data), actions: ONWARD });

const draw = data => [
  missingDetailsCard(data, '#setup-import'),
  sourceCards(data.server, data.sources),
];

export const openScanStep = () => ({ load, heading, draw });
