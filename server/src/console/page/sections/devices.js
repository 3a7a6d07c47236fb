import {
  confirmationQuestion,
  describeLastUser,
  describeTies,
  NARROWING_NOTE,
} from '/contract/wording/describeDevice';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { createInvitation } from '../pairing/invitation.js';
import { openInvitations } from '../pairing/openInvitations.js';
import { createProfileChoice } from '../pairing/profileChoice.js';
import { startOverPanel } from '../pairing/startOver.js';
import { button, destructiveButton, plainButton } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { listPanel, rowActions } from '../parts/layout.js';
import { emptyState } from '../parts/states.js';

const NO_DEVICES = {
  iconName: 'phone',
  title: 'No phones yet',
  hint: 'Pair a phone to let it play your library.',
};

const AFTER_RESTORE =
  'A backup brought these phones back, with the PINs and limits of its day. Confirm those that your household still has, and sign out the rest.';

function askToSignOut(device) {
  openDialog({
    title: `Sign out ${device.name}?`,
    message: 'It loses the library at once, and needs pairing again.',
    confirmLabel: 'Sign out device',
    destructive: true,
    onConfirm: () => api.delete(`devices/${device.id}`),
  });
}

const nameField = ({ label, name, value }) => html`
  <label class="field">
    <span class="label">${label}</span>
    <input name=${name} autocomplete="off" value=${value} />
  </label>
`;

function editDevice(device, profiles) {
  const choice = createProfileChoice(profiles, device.profileIds);
  const note = () => html`<p class="supporting">${NARROWING_NOTE}</p>`;

  function saveChanges({ name }) {
    const profileIds = choice.chosenIds();
    return api.patch(`devices/${device.id}`, {
      ...(name !== device.name && { name }),
      ...(profileIds !== device.profileIds && { profileIds }),
    });
  }

  openDialog({
    title: 'Edit device',
    draw: () => [
      nameField({ label: 'Name', name: 'name', value: device.name }),
      choice.draw(),
      when(choice.chosenIds(), note),
    ],
    confirmLabel: 'Save device',
    onConfirm: saveChanges,
  });
}

function askAboutAwayLink(invitation, profiles) {
  const choice = createProfileChoice(profiles);
  openDialog({
    title: 'Invite someone away',
    message: 'The link lasts a week, and lets one device in.',
    draw: () => [
      nameField({ label: 'Who it is for (optional)', name: 'label' }),
      when(profiles.length, choice.draw),
    ],
    confirmLabel: 'Make link',
    onConfirm: ({ label }) =>
      invitation.make({
        isForAway: true,
        label,
        profileIds: choice.chosenIds(),
      }),
  });
}

const confirmButton = (device, profiles) =>
  button({
    label: 'Confirm',
    about: device.name,
    onClick: () =>
      openDialog({
        ...confirmationQuestion(device, profiles),
        onConfirm: () => api.post(`devices/${device.id}/confirmation`),
      }),
  });

const deviceRow = (device, profiles) => ({
  id: device.id,
  leading: emblem('phone'),
  name: device.name,
  detail: joinFacts(
    device.profileIds && describeTies(device, profiles),
    describeLastUser(device),
    `Seen ${formatMoment(device.lastSeenAt)}`,
  ),
  trailing: rowActions(
    plainButton('Edit', device.name, () => editDevice(device, profiles)),
    destructiveButton('Sign out', device.name, () => askToSignOut(device)),
    when(device.isWaiting, () => confirmButton(device, profiles)),
  ),
});

function deviceLists({ devices, profiles }) {
  const waiting = devices.filter(device => device.isWaiting);
  const paired = devices.filter(device => !device.isWaiting);
  const rowOf = device => deviceRow(device, profiles);
  return [
    listPanel('Waiting to be confirmed', waiting.map(rowOf)),
    listPanel('Paired devices', paired.map(rowOf)),
  ];
}

export function openDevices() {
  const invitation = createInvitation();

  async function load() {
    const [devices, invitations, startOver] = await Promise.all([
      api.get('devices'),
      api.get('pairing-codes'),
      api.get('start-over'),
      invitation.check(),
    ]);
    return { devices, invitations, startOver };
  }

  return {
    load,
    heading: data => ({
      lead:
        data.waitingCount > 0
          ? AFTER_RESTORE
          : 'Only the phones and tablets that you pair can see the library.',
      actions: [
        button({
          label: 'Invite someone away',
          onClick: () => askAboutAwayLink(invitation, data.profiles),
        }),
        button({
          label: 'Pair a phone',
          look: 'filled',
          iconName: 'plus',
          onClick: () => invitation.start(),
        }),
      ],
    }),
    draw: data => html`
      ${invitation.draw(data)}
      ${data.devices.length > 0 ? deviceLists(data) : emptyState(NO_DEVICES)}
      ${openInvitations(data)}
      ${when(data.hasEverPaired && data.startOver.isPossible, () =>
        startOverPanel(data),
      )}
    `,
  };
}
