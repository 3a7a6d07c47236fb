import { api } from '../api.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { emblem } from '../parts/icon.js';
import { rowCard } from '../parts/layout.js';
import { loading, notice } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { awayCard, homeCard, pairedCard } from './invitationCards.js';

const LOOPBACK_ONLY =
  'The server listens only on this computer, so phones cannot reach it. Start it without PORCHLIGHT_HOST to let them.';

function endedIfGone(error) {
  if (error.status !== 404) {
    throw error;
  }
  return { state: 'ended' };
}

/**
 * An invitation for one phone. It never renews itself, or a forgotten tab would
 * let phones pair for ever.
 * - `start()` makes it, and shows any failure on its card.
 * - `make(choices)` makes it for a dialog, and throws any failure.
 * - `check()` asks whether it has been used or has ended.
 * - `draw(data, pairedName?)` shows it, or the phone that has paired.
 */
export function createInvitation() {
  let invitation = null;

  async function make(choices) {
    invitation = await api.post('invitations', choices);
    inviting.error = null;
  }
  const inviting = createTask(make);

  function renew() {
    const { isForAway, label, profileIds } = invitation ?? {};
    inviting.run({ isForAway, label, profileIds });
  }

  async function check() {
    const checked = invitation;
    if (checked?.state === 'open') {
      const news = api.get(`pairing-codes/${checked.id}`).catch(endedIfGone);
      Object.assign(checked, await news);
    }
  }

  const closedCard = () =>
    rowCard({
      leading: emblem('lock'),
      name: 'Pairing is closed',
      detail: inviting.error ?? 'The invitation ended before a phone used it.',
      trailing: button({
        label: invitation?.isForAway ? 'Get a new link' : 'Get a new code',
        onClick: renew,
      }),
    });

  function drawWaiting(data) {
    if (inviting.error || invitation?.state === 'ended') {
      return closedCard();
    }
    if (inviting.isBusy || !invitation) {
      return when(inviting.isBusy, loading);
    }
    const isOutOfReach = !data.isOnNetwork && !invitation.relayUrl;
    const card = invitation.isForAway ? awayCard : homeCard;
    return [
      when(isOutOfReach, () => notice(LOOPBACK_ONLY)),
      card(invitation, data),
    ];
  }

  const draw = (data, pairedName = invitation?.deviceName) => html`
    <div class="announcer" role="status">
      ${when(pairedName, () => pairedCard(pairedName, data))}
    </div>
    ${when(!pairedName, () => drawWaiting(data))}
  `;

  return { start: inviting.run, make, check, draw };
}
