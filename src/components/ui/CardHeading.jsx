import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** A card's `title` after its `icon` on a disc. A child, such as a button, ends the line. */
export function CardHeading({ icon, title, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.heading, style]}>
      <Disc size={layout.minTarget} fill={colors.brandWash}>
        <Icon icon={icon} color="brand" />
      </Disc>
      <Txt role="heading" variant="headingSmall" style={styles.title}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: space.md },
});
