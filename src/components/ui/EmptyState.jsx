import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, space } from '../../theme/tokens';
import { Button } from './Button';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** A heading, one hint and at most one `action` (`{ label, onPress }`). */
export function EmptyState({ icon, title, hint, action, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, style]}>
      {icon && (
        <Disc size={72} fill={colors.brandWash} style={styles.emblem}>
          <Icon icon={icon} size={iconSize.transport} color="brand" />
        </Disc>
      )}
      <Txt
        role="heading"
        variant="headingSmall"
        align="center"
        style={styles.line}
      >
        {title}
      </Txt>
      {Boolean(hint) && (
        <Txt
          variant="supporting"
          color="textMuted"
          align="center"
          style={styles.line}
        >
          {hint}
        </Txt>
      )}
      {action && (
        <Button variant="outlined" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: layout.pageEdge,
    paddingVertical: 48,
  },
  emblem: { marginBottom: space.md },
  line: { width: '100%', maxWidth: 300 },
  action: { marginTop: space.lg },
});
