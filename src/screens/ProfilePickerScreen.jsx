import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../contract/wording/formatText';
import { ObstacleCard } from '../components/connect/ObstacleCard';
import { FormFrame } from '../components/form/FormFrame';
import { CreateOwner } from '../components/profiles/CreateOwner';
import { LeaveServerButton } from '../components/profiles/LeaveServerButton';
import {
  ProfileGrid,
  ProfileGridSkeleton,
} from '../components/profiles/ProfileGrid';
import { ProfileSheet } from '../components/profiles/ProfileSheet';
import { useOpenProfile } from '../components/profiles/useOpenProfile';
import { useOwnerEditing } from '../components/profiles/useOwnerEditing';
import { useProfileList } from '../components/profiles/useProfileList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { RetryRow } from '../components/ui/RetryRow';
import { Txt } from '../components/ui/Txt';
import { useSession } from '../hooks/useSession';
import { openSheet } from '../stores/sheets';
import { useTheme } from '../theme/ThemeProvider';
import { layout, space } from '../theme/tokens';

const editProfile = profile => openSheet(ProfileSheet, { profile });

export default function ProfilePickerScreen() {
  const { colors } = useTheme();
  const { server, link } = useSession();
  const { profiles, error, refresh } = useProfileList();
  const { isEditing, startEditing, stopEditing } = useOwnerEditing();
  const { openProfile, isLocked, busyId } = useOpenProfile();
  const isOffline = link === 'offline';
  const hasNone = profiles?.length === 0;
  const hasOwner = profiles?.some(profile => profile.isOwner);

  if (hasNone && !server.isTied) {
    return <CreateOwner serverName={server.name} />;
  }
  return (
    <FormFrame
      centered
      style={{ backgroundColor: colors.ground }}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <Txt variant="overline" color="textHint" align="center">
          {joinFacts(server.name, isOffline && 'Offline')}
        </Txt>
        <Txt role="heading" variant="displaySmall" align="center">
          {isEditing ? 'Your household' : "Who's home?"}
        </Txt>
      </View>
      {profiles && <ObstacleCard />}
      {error && !(profiles && isOffline) && (
        <RetryRow message={error.message} onRetry={refresh} />
      )}
      {!profiles && !error && <ProfileGridSkeleton />}
      {hasNone && (
        <EmptyState
          icon={Users}
          title="No profiles on this device"
          hint="Ask the owner to choose its profiles, under Connected devices in their Settings."
          action={{ label: 'Check again', onPress: refresh }}
        />
      )}
      {profiles?.length > 0 && (
        <ProfileGrid
          profiles={profiles}
          isEditing={isEditing}
          isLocked={isLocked}
          busyId={busyId}
          onChoose={isEditing ? editProfile : openProfile}
          onAdd={server.isTied ? null : editProfile}
        />
      )}
      {isEditing && (
        <Button label="Done" onPress={stopEditing} style={styles.action} />
      )}
      {hasOwner && !isEditing && !isOffline && (
        <Button
          variant="outlined"
          label="Edit profiles"
          onPress={startEditing}
          style={styles.action}
        />
      )}
      {!isEditing && <LeaveServerButton />}
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    gap: space.xl,
  },
  heading: { gap: space.xs },
  action: { alignSelf: 'center', minWidth: 160 },
});
