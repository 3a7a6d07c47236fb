import { describeTies, nameInvitation } from '/contract/wording/describeDevice';
import { formatCount } from '/contract/wording/formatText';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { hostOf } from '../parts/hostOf.js';
import { emptyState } from '../parts/states.js';
import { showToast } from '../parts/toast.js';
import { createProfileChoice } from './profileChoice.js';

const copy = link =>
  navigator.clipboard.writeText(link).then(
    () => showToast('Link copied'),
    () => showToast("Couldn't copy the link. Use the QR code instead."),
  );

const awayAddress = relayUrl => html`
  <div>
    <dt class="overline">Address from away</dt>
    <dd class="address">${relayUrl}</dd>
  </div>
`;

const qrFigure = ({ link, qrCodeUrl }) => html`
  <figure>
    <img src=${qrCodeUrl} alt="QR code for pairing" />
    <figcaption class="supporting">Or scan this with its camera</figcaption>
    ${button({ label: 'Copy link', look: 'plain', onClick: () => copy(link) })}
  </figure>
`;

function askForProfiles(invitation, profiles) {
  const choice = createProfileChoice(profiles, invitation.profileIds);
  openDialog({
    title: 'Who is the device for?',
    message: "A child's tablet, for one, need see no profile but the child's.",
    draw: choice.draw,
    confirmLabel: 'Use these profiles',
    onConfirm: () =>
      api.patch(`pairing-codes/${invitation.id}`, {
        profileIds: choice.chosenIds(),
      }),
  });
}

const tiesLine = (invitation, profiles) => html`
  <div class="actions">
    <p class="name">${describeTies(invitation, profiles)}</p>
    ${button({
      label: 'Choose profiles',
      look: 'plain',
      onClick: () => askForProfiles(invitation, profiles),
    })}
  </div>
`;

const card = (invitation, profiles, { title, lead, details, status }) => html`
  <section class="card invitation" aria-label="Pairing">
    <div class="ways">
      <div>
        <h2>${title}</h2>
        <p class="lead">${lead}</p>
      </div>
      ${details} ${when(profiles.length, () => tiesLine(invitation, profiles))}
      <p class="supporting waiting">${status}</p>
    </div>
    ${qrFigure(invitation)}
  </section>
`;

export function homeCard(invitation, { server, addresses, profiles }) {
  const { code, expiresAt, relayUrl } = invitation;
  const msLeft = new Date(expiresAt) - new Date(server.now);
  const minutesLeft = Math.max(1, Math.round(msLeft / 60_000));
  const [address, ...others] = addresses.map(hostOf);
  return card(invitation, profiles, {
    title: `Open Porchlight on the phone and tap ${server.name}`,
    lead: 'The phone must be on the same network. If the server is not listed, choose "Use a pairing code".',
    details: html`<dl>
      <div>
        <dt class="overline">Server address</dt>
        <dd class="address">${address}</dd>
        ${others.map(other => html`<dd class="supporting">or ${other}</dd>`)}
      </div>
      ${when(relayUrl, awayAddress)}
      <div>
        <dt class="overline">Pairing code</dt>
        <dd class="code">${code}</dd>
      </div>
    </dl>`,
    status: `Waiting for a phone · ${formatCount(minutesLeft, 'minute')} left`,
  });
}

export function awayCard(invitation, { profiles }) {
  const reach = invitation.relayUrl
    ? 'It lets one device in, from anywhere.'
    : "It lets one device in, but only at home, since the server can't be reached through a relay.";
  return card(invitation, profiles, {
    title: nameInvitation(invitation),
    lead: `${reach} Copy and send it now, as it is shown only once.`,
    details: html`<p class="supporting link">${invitation.link}</p>`,
    status: `Open until ${formatMoment(invitation.expiresAt)}`,
  });
}

export const pairedCard = (deviceName, { owners }) =>
  emptyState({
    iconName: 'check',
    title: `${deviceName} is paired`,
    hint:
      owners.length > 0
        ? 'Choose a profile on the phone to start watching.'
        : "Make your profile on the phone. The first one is the household's owner.",
  });
