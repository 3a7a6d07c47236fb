import { StyleSheet } from 'react-native';
import {
  describeTies,
  nameInvitation,
} from '../../../contract/wording/describeDevice';
import { joinFacts } from '../../../contract/wording/formatText';
import { fetchInvitations, withdrawInvitation } from '../../api/invitations';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { space } from '../../theme/tokens';
import { formatDate, formatTimeOfDay } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';
import { RowLayout } from '../ui/RowLayout';
import { Txt } from '../ui/Txt';

const describeEnd = ({ isForAway, expiresAt }) =>
  `Until ${isForAway ? formatDate(expiresAt) : formatTimeOfDay(expiresAt)}`;

/** The invitations that could still let a device in. Nothing if there are none. */
export function OpenInvitations() {
  const { client, views } = useServices();
  const { profiles } = useSession();
  const { data: invitations } = useServerView(
    'devices/invited',
    (_client, signal) => fetchInvitations(client, { signal }),
  );

  async function askAndWithdraw(invitation) {
    const isAgreed = await confirm({
      title: 'Withdraw this invitation?',
      message: 'Nobody can join with it after that.',
      confirmLabel: 'Withdraw invitation',
      destructive: true,
    });
    if (isAgreed) {
      await toastOnFailure(withdrawInvitation(client, invitation.id));
      // If a device has used the invitation meanwhile, reloading shows it.
      await views.invalidate('devices');
    }
  }

  const renderInvitation = invitation => (
    <RowLayout
      key={invitation.id}
      label={nameInvitation(invitation)}
      hint={joinFacts(
        describeTies(invitation, profiles),
        describeEnd(invitation),
      )}
      style={styles.row}
    >
      <Button
        variant="plain"
        destructive
        label="Withdraw"
        aria-label={`Withdraw ${nameInvitation(invitation)}`}
        onPress={() => askAndWithdraw(invitation)}
      />
    </RowLayout>
  );

  if (!invitations?.length) {
    return null;
  }
  return (
    <>
      <Txt
        role="heading"
        variant="overline"
        color="textHint"
        style={styles.heading}
      >
        Open invitations
      </Txt>
      {invitations.map(renderInvitation)}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg },
  row: { paddingHorizontal: 0 },
});
