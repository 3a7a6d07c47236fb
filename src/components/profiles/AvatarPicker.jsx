import { StyleSheet, View } from 'react-native';
import { AVATARS } from '../../../contract/avatars';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Labelled } from '../form/Labelled';
import { Avatar } from '../ui/Avatar';
import { Press } from '../ui/Press';

export function AvatarPicker({ value, onChange }) {
  const { colors } = useTheme();
  const chosen = { borderColor: colors.brand };
  return (
    <Labelled label="Picture">
      <View role="radiogroup" aria-label="Picture" style={styles.choices}>
        {AVATARS.map(avatar => (
          <Press
            key={avatar}
            role="radio"
            label={avatar}
            aria-checked={avatar === value}
            onPress={() => onChange(avatar)}
            style={styles.choice}
          >
            <View style={[styles.ring, avatar === value && chosen]}>
              <Avatar profile={{ avatar }} size={38} />
            </View>
          </Press>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xxs },
  choice: { minWidth: '16.6%', alignItems: 'center' },
  ring: {
    padding: space.hair,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
});
