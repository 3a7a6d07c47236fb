import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { describeLimits } from '../../../contract/wording/describeLimits';
import { space } from '../../theme/tokens';
import { Panel } from '../ui/Panel';
import { SheetRow } from '../ui/SheetRow';
import { SwitchRow } from '../ui/SwitchRow';

/** Ticks a form's `profileIds`, the only ones that a device sees. Null stands for all of them. */
export function TiedProfilesField({
  form,
  note = 'The device sees only those that you tick.',
}) {
  const { profiles } = useSession();
  const { profileIds } = form.values;

  function toggle(toggledId) {
    const isTicked = id => profileIds.includes(id) !== (id === toggledId);
    form.setValue('profileIds', profiles.map(({ id }) => id).filter(isTicked));
  }

  const profileRow = profile => (
    <SheetRow
      key={profile.id}
      role="checkbox"
      label={profile.name}
      reason={profile.isOwner ? 'Owner' : describeLimits(profile)}
      selected={profileIds.includes(profile.id)}
      onPress={() => toggle(profile.id)}
    />
  );

  return (
    <View>
      <Panel style={styles.all} footer={profileIds && note}>
        <SwitchRow
          label="All profiles"
          hint="Also those that you add later"
          value={!profileIds}
          onChange={isAll => form.setValue('profileIds', isAll ? null : [])}
        />
      </Panel>
      {profileIds && profiles.map(profileRow)}
    </View>
  );
}

const styles = StyleSheet.create({ all: { marginBottom: space.sm } });
