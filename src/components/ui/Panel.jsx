import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Card } from './Card';
import { Txt } from './Txt';

/** A group of rows with hairlines between them, under an overline `title`. */
export function Panel({ title, footer, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, style]}>
      {Boolean(title) && (
        <Txt
          role="heading"
          variant="overline"
          color="textHint"
          style={styles.aside}
        >
          {title}
        </Txt>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View
                style={[styles.rule, { backgroundColor: colors.divider }]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(footer) && (
        <Txt variant="supporting" color="textHint" style={styles.aside}>
          {footer}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.xxs },
  rule: { height: 1, marginLeft: space.lg },
});
