import {
  CATALOGUE_URL,
  WAYS_TO_DETAILS,
} from '/contract/wording/describeImport';
import { IMDB_CREDIT } from '/contract/wording/importProducts';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { panel } from '../parts/layout.js';
import { startScan } from '../sources/sourceCards.js';

const CATALOGUE_QUESTION = {
  title: "Where are IMDb's files?",
  message: 'Choose the folder that holds title.basics.tsv.gz and the others.',
};

const DOWNLOADS_LINK = html`<a
  class="button plain"
  href=${CATALOGUE_URL}
  target="_blank"
  rel="noreferrer"
  >Open IMDb's downloads</a
>`;

const wayPanel = ({ title, summary, steps }, actions, footnote) =>
  panel(
    title,
    html`
      <p>${summary}</p>
      <ol class="supporting">
        ${steps.map(step => html`<li>${step}</li>`)}
      </ol>
      ${when(footnote, () => html`<p class="supporting">${footnote}</p>`)}
      <div class="actions">${actions}</div>
    `,
  );

/** The two ways to details for a household that has no other server. */
export function otherWays(askForFolder) {
  const chooseButton = button({
    label: 'Choose folder',
    about: "IMDb's files",
    onClick: () => askForFolder(CATALOGUE_QUESTION),
  });
  const scanButton = button({
    label: 'Scan now',
    onClick: () => startScan('scan', 'every folder'),
  });
  const { catalogue, nfo } = WAYS_TO_DETAILS;
  return html`
    <div class="other-ways">
      ${wayPanel(catalogue, [chooseButton, DOWNLOADS_LINK], IMDB_CREDIT)}
      ${wayPanel(nfo, scanButton)}
    </div>
  `;
}
