import { api } from '../api.js';
import { createBackupPlaces } from '../backups/places.js';
import { html } from '../html.js';

const onward = ({ isFolderChosen }) => html`
  <a class="button outlined" href="#setup-import">Back</a>
  ${isFolderChosen
    ? html`<a class="button filled" href="#setup-phone">Continue</a>`
    : html`<a class="button outlined" href="#setup-phone">Decide later</a>`}
`;

export const openBackupsStep = () => ({
  load: () => api.get('backups'),
  heading: data => ({
    title: 'Where should backups go?',
    lead: "Each day, Porchlight saves everyone's profiles, history and playlists. On another disk, they outlive this one.",
    actions: onward(data),
  }),
  draw: createBackupPlaces(),
});
