import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower-2';
import Guitar from 'lucide-react-native/icons/guitar';
import Lamp from 'lucide-react-native/icons/lamp';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain-snow';
import Rocket from 'lucide-react-native/icons/rocket';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet } from 'react-native';
import { avatarFills } from '../../theme/avatarFills';
import { OverMedia } from '../../theme/ThemeProvider';
import { WHITE } from '../../theme/themes';
import { Disc } from './Disc';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const GLYPHS = {
  lamp: Lamp,
  moon: Moon,
  sun: Sun,
  leaf: Leaf,
  flower: Flower,
  cat: Cat,
  dog: Dog,
  bird: Bird,
  fish: Fish,
  rocket: Rocket,
  guitar: Guitar,
  mountain: Mountain,
};

const SHEEN = [
  { color: WHITE, opacity: 0.2 },
  { color: WHITE, opacity: 0 },
];

/** The preset picture named by `profile.avatar`, one of contract/avatars.js. */
export function Avatar({ profile, size = 36 }) {
  const preset = GLYPHS[profile?.avatar] ? profile.avatar : 'lamp';
  return (
    <Disc size={size} fill={avatarFills[preset]} style={styles.clipped}>
      <Gradient direction="diagonal" stops={SHEEN} />
      <OverMedia>
        <Icon
          icon={GLYPHS[preset]}
          size={size / 2}
          strokeWidth={size > 56 ? 1.4 : 1.8}
        />
      </OverMedia>
    </Disc>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
