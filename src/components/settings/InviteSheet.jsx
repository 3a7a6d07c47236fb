import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { Share, StyleSheet } from 'react-native';
import { isReachableFromAway, pairingLink } from '../../../contract/pairing';
import {
  describeTies,
  nameInvitation,
} from '../../../contract/wording/describeDevice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession } from '../../hooks/useSession';
import { typedFormOf } from '../../lib/serverAddress';
import { closeSheet, openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';
import { ViewStates } from '../ui/ViewStates';
import { DevicesSheet } from './DevicesSheet';
import { InvitationCode } from './InvitationCode';
import { InvitedProfilesSheet } from './InvitedProfilesSheet';
import { useInvitation } from './useInvitation';

const HOME_TERMS =
  'For ten minutes, one phone can scan this, type the code, or tap in on your Wi-Fi.';
const AWAY_TERMS =
  'For a week, it lets one device in. Send it now, as it is shown only once.';

const share = link =>
  Share.share({ message: link }).catch(() =>
    showToast({ message: "Couldn't share the link. Use the QR code instead." }),
  );

function linkTo(server, { code }) {
  const address = isReachableFromAway(server)
    ? server.remoteUrl
    : server.homeUrl;
  return pairingLink({ address, code });
}

function describeReach(server, { isForAway }) {
  if (isReachableFromAway(server)) {
    return `From anywhere: ${typedFormOf(server.relayUrl)}`;
  }
  return isForAway
    ? 'This link works only on your Wi-Fi. For one that works from anywhere, connect Remote access first.'
    : `At home only: ${typedFormOf(server.homeUrl)}`;
}

function Waiting({ invitation, onTie }) {
  const { server, profiles } = useSession();
  const chooseProfiles = () =>
    openSheet(
      InvitedProfilesSheet,
      { initialIds: invitation.profileIds, onChoose: onTie },
      { stacked: true },
    );
  return (
    <>
      <Panel>
        <ValueRow
          label="The device sees"
          value={describeTies(invitation, profiles)}
          onPress={chooseProfiles}
        />
      </Panel>
      <InvitationCode
        link={linkTo(server, invitation)}
        code={invitation.isForAway ? null : invitation.code}
        caption={describeReach(server, invitation)}
      />
    </>
  );
}

function Joined({ invitation }) {
  const { profiles } = useSession();
  const title = `${invitation.deviceName} has joined`;
  useAnnouncement(title);
  return (
    <EmptyState
      icon={Check}
      title={title}
      hint={describeTies(invitation, profiles)}
      action={{ label: 'Show devices', onPress: () => openSheet(DevicesSheet) }}
      style={styles.outcome}
    />
  );
}

function Ended({ invitation: { isForAway, label, profileIds } }) {
  const choices = { isForAway, label, profileIds };
  return (
    <EmptyState
      icon={Lock}
      title="This invitation has ended"
      hint="It ran out or was withdrawn before a device used it."
      action={{
        label: 'Invite again',
        onPress: () => openSheet(InviteSheet, { choices }),
      }}
      style={styles.outcome}
    />
  );
}

const STATES = { open: Waiting, used: Joined, ended: Ended };

/** Makes an invitation with `choices`, and shows it until a device has joined. */
export function InviteSheet({ choices = {} }) {
  const { server } = useSession();
  const { view, tie } = useInvitation(choices);
  const state = view.data?.state ?? 'open';
  const Content = STATES[state];
  const [title, terms] = choices.isForAway
    ? [nameInvitation(choices), AWAY_TERMS]
    : ['Add a device', HOME_TERMS];
  const action =
    state === 'open' ? (
      <Button
        label="Share as a link"
        onPress={() => share(linkTo(server, view.data))}
      />
    ) : (
      <Button label="Done" onPress={closeSheet} />
    );

  return (
    <Sheet
      title={title}
      subtitle={state === 'open' && terms}
      footer={view.data && action}
    >
      <ViewStates
        view={view}
        skeleton={<Dots decorative style={styles.wait} />}
        padded
      >
        {invitation => <Content invitation={invitation} onTie={tie} />}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wait: { minHeight: 240 },
  outcome: { paddingVertical: space.xl },
});
