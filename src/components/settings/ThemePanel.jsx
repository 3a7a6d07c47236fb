import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/ThemeProvider';
import { themes } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

const CHOICES = [
  {
    name: 'system',
    label: 'Match phone',
    shown: [themes.linen, themes.lamplight],
  },
  ...Object.values(themes).map(theme => ({ ...theme, shown: [theme] })),
];

function Sample({ colors }) {
  return (
    <View style={[styles.sample, { backgroundColor: colors.ground }]}>
      <View style={[styles.line, { backgroundColor: colors.textMain }]} />
      <View style={[styles.pill, { backgroundColor: colors.brand }]} />
    </View>
  );
}

function Swatch({ choice, isChosen, onPress }) {
  const { colors } = useTheme();
  const borderColor = isChosen ? colors.brand : colors.divider;
  return (
    <Press
      role="radio"
      label={choice.label}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.swatch, { borderColor }]}>
        {choice.shown.map(theme => (
          <Sample key={theme.name} colors={theme.colors} />
        ))}
      </View>
      {isChosen && (
        <Disc size={20} fill={colors.brand} style={styles.tick}>
          <Icon icon={Check} size={12} strokeWidth={3} color="onBrand" />
        </Disc>
      )}
      <Txt
        variant="tileName"
        align="center"
        color={isChosen ? 'brand' : 'textMuted'}
      >
        {choice.label}
      </Txt>
    </Press>
  );
}

export function ThemePanel() {
  const [theme, setTheme] = useSetting('theme');
  return (
    <Panel title="Theme">
      <View role="radiogroup" aria-label="Theme" style={styles.choices}>
        {CHOICES.map(choice => (
          <Swatch
            key={choice.name}
            choice={choice}
            isChosen={choice.name === theme}
            onPress={() => setTheme(choice.name)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.lg,
  },
  choice: { flexGrow: 1, flexBasis: '40%', gap: space.xs },
  swatch: {
    height: 52,
    flexDirection: 'row',
    borderWidth: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  sample: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  line: { width: '70%', height: 4, borderRadius: radius.pill },
  pill: { width: 24, height: 10, borderRadius: radius.pill },
  tick: { position: 'absolute', top: -space.xs, right: -space.xs },
});
