import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { panel, row } from '../parts/layout.js';
import { showFailure } from '../parts/toast.js';
import { refresh } from '../view.js';

const TOO_LATE = {
  title: 'It is too late to start over',
  message:
    "The profiles have more than a day of history. Under Devices, sign out each phone that you don't know, and withdraw the open invitations. Then reset the owner's PIN under Server.",
};

const namesOf = profiles => profiles.map(({ name }) => name).join(', ');

const wordField = word => html`
  <label class="field">
    <span class="label">
      Their progress, favorites and playlists go for good. Type "${word}" to
      agree.
    </span>
    <input name="typedWord" required autocomplete="off" />
  </label>
`;

async function startOver(fields) {
  await api.post('start-over', fields);
  // The page decides as it loads whether to offer the setup.
  history.replaceState(null, '', '#setup-phone');
  location.reload();
}

function openStartOver({ isPossible, wordToType }, profiles) {
  const deleted = () =>
    html`<p>These profiles are deleted: ${namesOf(profiles)}.</p>`;
  const question = {
    title: 'Start over?',
    message:
      "Every device is signed out, and remote access is turned off. Folders and subscriptions stay. Your own phone can then pair, and make the owner's profile.",
    draw: () => [when(profiles.length, deleted), when(wordToType, wordField)],
    confirmLabel: 'Start over',
    destructive: true,
    onConfirm: startOver,
  };
  openDialog(isPossible ? question : TOO_LATE);
}

const startOverButton = ({ profiles }, label) =>
  button({
    label,
    look: 'plain destructive',
    onClick: () =>
      api
        .get('start-over')
        .then(terms => openStartOver(terms, profiles), showFailure),
  });

export const startOverPanel = data =>
  panel(
    'A new server',
    row({
      leading: emblem('alert'),
      name: 'Did someone else get in first?',
      detail: 'Starting over signs out every device and deletes the profiles.',
      trailing: startOverButton(data, 'Start over'),
    }),
  );

/** Anyone on the network can be a new server's first phone, so the console asks about it. */
export function firstArrivalCard(data) {
  const { firstArrival, owners } = data;
  const outcome =
    owners.length > 0
      ? `The owner's profile is ${owners[0].name}.`
      : "It can make the owner's profile.";
  return html`
    <section class="card" role="status" aria-label="First phone">
      ${row({
        leading: emblem('phone'),
        name: `${firstArrival.deviceName} came in first. Is it yours?`,
        detail: `It paired with a tap on ${formatMoment(
          firstArrival.at,
        )}. ${outcome}`,
        trailing: html`<div class="actions">
          ${startOverButton(data, 'No, start over')}
          ${button({
            label: "Yes, it's mine",
            onClick: () =>
              api.delete('first-arrival').then(refresh, showFailure),
          })}
        </div>`,
      })}
    </section>
  `;
}
