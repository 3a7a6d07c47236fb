import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Disc } from '../ui/Disc';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Loading } from '../ui/Loading';
import { Press } from '../ui/Press';
import { Skeleton } from '../ui/Skeleton';
import { Txt } from '../ui/Txt';

const CIRCLE = 96;
// Two to a line on a phone, and four on a tablet.
const TILE_MAX_WIDTH = 164;

function Tile({ name, children, ...pressProps }) {
  return (
    <Press style={styles.tile} {...pressProps}>
      <View>{children}</View>
      <Txt
        variant="headingSmall"
        align="center"
        numberOfLines={2}
        compact
        style={styles.name}
      >
        {name}
      </Txt>
    </Press>
  );
}

function ProfileTile({ profile, isEditing, isLocked, isBusy, onPress }) {
  const { colors } = useTheme();
  const mark = isEditing ? Pencil : isLocked && Lock;
  const label = isEditing
    ? `Edit ${profile.name}`
    : joinSpoken(profile.name, isLocked && 'locked');

  return (
    <Tile
      name={profile.name}
      label={label}
      aria-busy={isBusy}
      onPress={onPress}
    >
      <Avatar profile={profile} size={CIRCLE} />
      {(mark || isBusy) && (
        <Disc
          size={36}
          fill={colors.raised}
          style={[styles.mark, { borderColor: colors.ground }]}
        >
          {isBusy ? (
            <Dots size={4} decorative />
          ) : (
            <Icon icon={mark} size={iconSize.small} />
          )}
        </Disc>
      )}
    </Tile>
  );
}

function AddTile({ onPress }) {
  const { colors } = useTheme();
  return (
    <Tile name="Add" label="Add profile" onPress={onPress}>
      <Disc
        size={CIRCLE}
        style={[styles.outline, { borderColor: colors.fieldEdge }]}
      >
        <Icon icon={Plus} size={iconSize.transport} color="textMuted" />
      </Disc>
    </Tile>
  );
}

export function ProfileGrid({
  profiles,
  isEditing,
  isLocked,
  busyId,
  onChoose,
  onAdd,
}) {
  return (
    <View style={styles.grid}>
      {profiles.map(profile => (
        <ProfileTile
          key={profile.id}
          profile={profile}
          isEditing={isEditing}
          isLocked={isLocked(profile)}
          isBusy={profile.id === busyId}
          onPress={busyId ? undefined : () => onChoose(profile)}
        />
      ))}
      {isEditing && onAdd && <AddTile onPress={onAdd} />}
    </View>
  );
}

export function ProfileGridSkeleton() {
  const tile = (
    <View style={styles.tile}>
      <Skeleton width={CIRCLE} height={CIRCLE} radius={radius.pill} />
      <Skeleton width={64} height={22} />
    </View>
  );
  return (
    <Loading style={styles.grid}>
      {tile}
      {tile}
    </Loading>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: layout.sectionGap,
    paddingVertical: space.xl,
  },
  tile: {
    width: '50%',
    maxWidth: TILE_MAX_WIDTH,
    alignItems: 'center',
    gap: space.md,
  },
  name: { width: '90%' },
  mark: { position: 'absolute', right: -4, bottom: -4, borderWidth: 3 },
  outline: { borderWidth: 1.5, borderStyle: 'dashed' },
});
