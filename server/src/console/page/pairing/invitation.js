import { formatCount } from '/app/utils/formatText';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { hostOf } from '../parts/hostOf.js';
import { emblem } from '../parts/icon.js';
import { row } from '../parts/layout.js';
import { emptyState, loading, notice } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';

const LOOPBACK_ONLY =
  'The server listens only on this computer, so phones cannot reach it. Start it without PORCHLIGHT_HOST to let them.';

const copy = link =>
  navigator.clipboard.writeText(link).then(
    () => showToast('Link copied'),
    () => showToast("Couldn't copy the link. Use the code instead."),
  );

const awayAddress = relayUrl => html`
  <div>
    <dt class="overline">Address from away</dt>
    <dd class="address">${relayUrl}</dd>
  </div>
`;

function openCard(invitation, minutesLeft, { server, addresses }) {
  const { code, link, qrCodeUrl, relayUrl } = invitation;
  const [address, ...others] = addresses.map(hostOf);
  return html`
    <section class="card invitation" aria-label="Pairing">
      <div class="ways">
        <div>
          <h2>Open Porchlight on the phone and tap ${server.name}</h2>
          <p class="lead">
            The phone must be on the same network. If the server is not listed,
            choose "Use a pairing code".
          </p>
        </div>
        <dl>
          <div>
            <dt class="overline">Server address</dt>
            <dd class="address">${address}</dd>
            ${others.map(
              other => html`<dd class="supporting">or ${other}</dd>`,
            )}
          </div>
          ${when(relayUrl, awayAddress)}
          <div>
            <dt class="overline">Pairing code</dt>
            <dd class="code">${code}</dd>
          </div>
        </dl>
        <p class="supporting waiting">
          Waiting for a phone · ${formatCount(minutesLeft, 'minute')} left
        </p>
      </div>
      <figure>
        <img src=${qrCodeUrl} alt="QR code for pairing" />
        <figcaption class="supporting">Or scan this with its camera</figcaption>
        ${button({
          label: 'Copy link',
          look: 'plain',
          onClick: () => copy(link),
        })}
      </figure>
    </section>
  `;
}

const pairedCard = (device, { owners }) =>
  emptyState({
    iconName: 'check',
    title: `${device.name} is paired`,
    hint:
      owners.length > 0
        ? 'Choose a profile on the phone to start watching.'
        : "Make your profile on the phone. The first one is the household's owner.",
  });

/**
 * An invitation for one phone. `start()` opens one-tap pairing and makes a code.
 * It never renews itself, or a forgotten tab would leave the door open.
 * `draw(data)` looks among `data.devices` for the phone that has paired, unless
 * it is given that phone too.
 */
export function createInvitation() {
  let invitation = null;
  let earlierIds = [];

  const inviting = createTask(async () => {
    invitation = null;
    earlierIds = (await api.get('devices')).map(device => device.id);
    invitation = await api.post('invitations');
  });

  const closedCard = () => html`
    <div class="card">
      ${row({
        leading: emblem('lock'),
        name: 'Pairing is closed',
        detail: inviting.error ?? 'The code ran out before a phone used it.',
        trailing: button({ label: 'Get a new code', onClick: inviting.run }),
      })}
    </div>
  `;

  function drawWaiting(data) {
    if (!invitation) {
      return inviting.isBusy ? loading() : when(inviting.error, closedCard);
    }
    const msLeft = new Date(invitation.expiresAt) - new Date(data.server.now);
    if (msLeft <= 0) {
      return closedCard();
    }
    const minutesLeft = Math.max(1, Math.round(msLeft / 60_000));
    const isOutOfReach = !data.isOnNetwork && !invitation.relayUrl;
    return [
      when(isOutOfReach, () => notice(LOOPBACK_ONLY)),
      openCard(invitation, minutesLeft, data),
    ];
  }

  const newcomerAmong = devices =>
    invitation && devices.find(device => !earlierIds.includes(device.id));

  const draw = (data, paired = newcomerAmong(data.devices)) => html`
    <div class="announcer" role="status">
      ${when(paired, () => pairedCard(paired, data))}
    </div>
    ${when(!paired, () => drawWaiting(data))}
  `;

  return { start: inviting.run, draw };
}
