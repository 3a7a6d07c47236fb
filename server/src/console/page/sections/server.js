import { api } from '../api.js';
import { html } from '../html.js';
import { button, chips, submitChangesTo } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { hostOf } from '../parts/hostOf.js';
import { emblem } from '../parts/icon.js';
import { pageHeading, panel, row } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';
import { refresh } from '../view.js';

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
    <div class="actions onward">
      ${button({
        label: 'Save settings',
        look: 'filled',
        isBusy: saving.isBusy,
      })}
    </div>
  </form>
`;

function askForNewPin(owner) {
  openDialog({
    title: `A new PIN for ${owner.name}`,
    message:
      'Nothing is lost. Phones that have this profile open will ask for the new PIN.',
    draw: () => html`
      <label class="field">
        <span class="label">New PIN, 4 digits</span>
        <input
          class="pin"
          name="pin"
          required
          inputmode="numeric"
          autocomplete="off"
        />
      </label>
    `,
    confirmLabel: 'Set PIN',
    async onConfirm({ pin }) {
      await api.patch(`profiles/${owner.id}`, { pin });
      showToast(`${owner.name} has a new PIN`);
    },
  });
}

const ownerRow = owner => html`
  <li>
    ${row({
      leading: emblem('lock'),
      name: owner.name,
      detail: 'Forgot the PIN?',
      trailing: button({
        label: 'Reset PIN',
        about: owner.name,
        onClick: () => askForNewPin(owner),
      }),
    })}
  </li>
`;

const ownerList = owners =>
  owners.length > 0
    ? html`<ul class="divided">
        ${owners.map(ownerRow)}
      </ul>`
    : html`<p class="lead">
        No owner yet. The first profile made on a phone becomes one.
      </p>`;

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

function open() {
  const saving = createTask(async settings => {
    await api.patch('server', settings);
    await refresh();
    showToast('Settings saved');
  });
  return {
    draw: data => html`
      ${pageHeading({ overline: data.server.name, title: 'Server' })}
      ${panel('Settings', settingsForm(data.server, saving))}
      ${panel('Owners', ownerList(data.owners))} ${panel('About', facts(data))}
    `,
  };
}

export const serverSection = {
  id: 'server',
  title: 'Server',
  icon: 'server',
  open,
};
