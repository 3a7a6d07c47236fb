import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';

export function StepHeading({ overline, title, hint }) {
  return (
    <View style={styles.heading}>
      {Boolean(overline) && (
        <Txt variant="overline" color="textHint">
          {overline}
        </Txt>
      )}
      <Txt role="heading" variant="headingLarge">
        {title}
      </Txt>
      <Txt color="textMuted">{hint}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs } });
