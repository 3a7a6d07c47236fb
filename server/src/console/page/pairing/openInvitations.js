import { describeTies, nameInvitation } from '/contract/wording/describeDevice';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { destructiveButton } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { listPanel } from '../parts/layout.js';

function askToWithdraw(invitation) {
  openDialog({
    title: 'Withdraw this invitation?',
    message: 'Nobody can join with it after that.',
    confirmLabel: 'Withdraw invitation',
    destructive: true,
    onConfirm: () => api.delete(`pairing-codes/${invitation.id}`),
  });
}

export function openInvitations({ invitations, profiles }) {
  const invitationRow = invitation => ({
    id: invitation.id,
    leading: emblem(invitation.isForAway ? 'globe' : 'plus'),
    name: nameInvitation(invitation),
    detail: joinFacts(
      describeTies(invitation, profiles),
      `Until ${formatMoment(invitation.expiresAt)}`,
    ),
    trailing: destructiveButton('Withdraw', nameInvitation(invitation), () =>
      askToWithdraw(invitation),
    ),
  });
  return listPanel('Open invitations', invitations.map(invitationRow));
}
