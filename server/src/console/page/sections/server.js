import { api } from '../api.js';
import { html } from '../html.js';
import {
  button,
  chips,
  submitButton,
  submitChangesTo,
} from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { pinField } from '../parts/fields.js';
import { hostOf } from '../parts/hostOf.js';
import { emblem } from '../parts/icon.js';
import { listPanel, panel } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';
import { showChange } from '../view.js';

const settingsForm = (server, saving) => html`
  <form class="stack" @submit=${submitChangesTo(saving)}>
    <label class="field">
      <span class="label">Name, as phones show it</span>
      <input
        name="name"
        required
        autocomplete="off"
        aria-invalid=${Boolean(saving.error)}
        value=${server.name}
      />
    </label>
    ${errorText(saving.error)}
    ${chips({
      legend: 'Edition',
      name: 'edition',
      chosen: server.edition,
      options: [
        { value: 'standard', label: 'Standard' },
        { value: 'studio', label: 'Studio' },
      ],
    })}
    <p class="supporting">
      Studio adds camera clips, cloud folders, WebDAV and S3. Switching back
      hides them and loses nothing.
    </p>
    ${submitButton('Save settings', saving)}
  </form>
`;

function askForNewPin(owner) {
  openDialog({
    title: `A new PIN for ${owner.name}`,
    message:
      'Nothing is lost. Phones that have this profile open will ask for the new PIN.',
    draw: () => pinField('New PIN'),
    confirmLabel: 'Set PIN',
    async onConfirm({ pin }) {
      await api.patch(`profiles/${owner.id}`, { pin });
      showToast(`${owner.name} has a new PIN`);
    },
  });
}

const ownerRow = owner => ({
  id: owner.id,
  leading: emblem('lock'),
  name: owner.name,
  detail: 'Forgot the PIN?',
  trailing: button({
    label: 'Reset PIN',
    about: owner.name,
    onClick: () => askForNewPin(owner),
  }),
});

const NO_OWNER = html`<p class="lead">
  No owner yet. The first profile made on a phone becomes one.
</p>`;

const ownersPanel = ({ owners }) =>
  owners.length > 0
    ? listPanel('Owners', owners.map(ownerRow))
    : panel('Owners', NO_OWNER);

const fact = (name, value) =>
  html`<div class="fact">
    <dt>${name}</dt>
    <dd>${value}</dd>
  </div>`;

const facts = ({ server, addresses, dataDir }) => html`
  <dl class="divided">
    ${fact('Address', addresses.map(hostOf).join(', '))}
    ${fact('Data folder', dataDir)} ${fact('Version', server.version)}
  </dl>
`;

export function openServer() {
  const saving = createTask(settings =>
    showChange(api.patch('server', settings), 'Settings saved'),
  );
  return {
    draw: data => html`
      ${panel('Settings', settingsForm(data.server, saving))}
      ${ownersPanel(data)} ${panel('About', facts(data))}
    `,
  };
}
