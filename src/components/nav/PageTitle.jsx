import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Title } from '../ui/Title';
import { Txt } from '../ui/Txt';
import { useContentInsets } from './useContentInsets';

/** The large title of a pushed screen, under its overline. */
export function PageTitle({ overline, title }) {
  const { banner } = useContentInsets();
  return (
    <View style={[styles.block, { paddingTop: banner + space.xxs }]}>
      {Boolean(overline) && (
        <Txt variant="overline" color="textHint" numberOfLines={2}>
          {overline}
        </Txt>
      )}
      <Title text={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.xs,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.xl,
  },
});
