import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { describeLimits } from '../../../contract/wording/describeLimits';
import { openSheet } from '../../stores/sheets';
import { iconSize, space } from '../../theme/tokens';
import { ProfileSheet } from '../profiles/ProfileSheet';
import { useProfileList } from '../profiles/useProfileList';
import { Avatar } from '../ui/Avatar';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';

const PICTURE_SIZE = 36;

/** Leads to the sheet of `profile`, or of a new one. */
function ProfileRow({ profile }) {
  return (
    <Press
      feedback="row"
      label={profile ? `Edit ${profile.name}` : 'Add profile'}
      onPress={() => openSheet(ProfileSheet, { profile })}
      style={styles.row}
    >
      {profile ? (
        <Avatar profile={profile} size={PICTURE_SIZE} />
      ) : (
        <Disc size={PICTURE_SIZE}>
          <Icon icon={Plus} color="brand" />
        </Disc>
      )}
      <RowLayout
        label={profile?.name ?? 'Add profile'}
        hint={
          profile &&
          joinFacts(
            profile.isOwner && 'Owner',
            profile.hasPin && 'PIN',
            describeLimits(profile),
          )
        }
        style={styles.words}
      >
        <Icon icon={ChevronRight} size={iconSize.small} color="textHint" />
      </RowLayout>
    </Press>
  );
}

export function ProfilesPanel() {
  const { profiles } = useProfileList();
  const { server } = useSession();
  return (
    <Panel title="Profiles">
      {profiles.map(profile => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
      {!server.isTied && <ProfileRow />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  words: { flex: 1, paddingLeft: space.md },
});
