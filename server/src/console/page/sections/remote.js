import { api } from '../api.js';
import { html, when } from '../html.js';
import { button, submitButton, submitChangesTo } from '../parts/controls.js';
import { hostOf } from '../parts/hostOf.js';
import { emblem } from '../parts/icon.js';
import { panel, row } from '../parts/layout.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';
import { showChange } from '../view.js';

function stateOf({ remoteAccess, relayProblem, relayUrl }) {
  if (!remoteAccess) {
    return {
      leading: emblem('lock'),
      name: 'Remote access is off',
      detail: 'Phones reach this server only on your home network.',
    };
  }
  if (relayProblem) {
    return {
      leading: emblem('alert'),
      name: 'Trying to reach the relay',
      detail: relayProblem,
    };
  }
  return {
    leading: emblem('globe'),
    name: 'Remote access is on',
    detail: `Phones that are away come in through ${hostOf(relayUrl)}.`,
  };
}

function stateCard(server, turningOff) {
  const trailing = when(server.remoteAccess, () =>
    button({
      label: 'Turn off',
      isBusy: turningOff.isBusy,
      onClick: turningOff.run,
    }),
  );
  return html`
    <div class="card" role="status">
      ${row({ ...stateOf(server), trailing })} ${errorText(turningOff.error)}
    </div>
  `;
}

const copy = remoteId =>
  navigator.clipboard.writeText(remoteId).then(
    () => showToast('Remote ID copied'),
    () => showToast("Couldn't copy it. Select it and copy it yourself."),
  );

const remoteIdRow = ({ ownRemoteId }) =>
  row({
    name: ownRemoteId,
    detail:
      'A relay takes only the servers that it lists. Add this to its RELAY_HOMES first.',
    trailing: button({
      label: 'Copy',
      about: 'remote ID',
      onClick: () => copy(ownRemoteId),
    }),
  });

const relayForm = (server, turningOn) => html`
  <form class="stack" @submit=${submitChangesTo(turningOn)}>
    <label class="field">
      <span class="label">Relay address</span>
      <input
        name="relayUrl"
        required
        inputmode="url"
        autocomplete="off"
        spellcheck="false"
        placeholder="relay.example.org"
        aria-invalid=${Boolean(turningOn.error)}
        value=${server.relayUrl ?? ''}
      />
    </label>
    ${errorText(turningOn.error)}
    <p class="supporting">
      The relay is a small program that you run on a host on the internet. It
      stores nothing, but it can see what passes through, so use one that you
      trust. docs/remote-access.md shows how to set it up.
    </p>
    ${submitButton(
      server.remoteAccess ? 'Test and save' : 'Test and turn on',
      turningOn,
    )}
  </form>
`;

const change = (settings, message) =>
  showChange(api.patch('server', settings), message);

export function openRemote() {
  const turningOn = createTask(edited =>
    change({ ...edited, remoteAccess: true }, 'The test call came through'),
  );
  const turningOff = createTask(() =>
    change({ remoteAccess: false }, 'Closed to phones that are away'),
  );
  return {
    heading: () => ({
      lead: 'Lets paired phones play the library away from home, with no port forwarding.',
    }),
    draw: ({ server }) => html`
      ${stateCard(server, turningOff)}
      ${panel('Remote ID', remoteIdRow(server))}
      ${panel('Relay', relayForm(server, turningOn))}
    `,
  };
}
