import { api } from '../api.js';
import { createBackupPlaces } from '../backups/places.js';
import { html } from '../html.js';
import { pageHeading } from '../parts/layout.js';

const onward = ({ isFolderChosen }) => html`
  <a class="button outlined" href="#setup-scan">Back</a>
  ${isFolderChosen
    ? html`<a class="button filled" href="#setup-phone">Continue</a>`
    : html`<a class="button outlined" href="#setup-phone">Decide later</a>`}
`;

function open() {
  const drawPlaces = createBackupPlaces();
  return {
    load: () => api.get('backups'),
    draw: data => html`
      ${pageHeading({
        overline: data.server.name,
        title: 'Where should backups go?',
        lead: "Each day, Porchlight saves everyone's profiles, history and playlists. On another disk, they outlive this one.",
        actions: onward(data),
      })}
      ${drawPlaces(data)}
    `,
  };
}

export const backupsStep = { id: 'setup-backups', title: 'Backups', open };
