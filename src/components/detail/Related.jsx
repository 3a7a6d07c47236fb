import { StyleSheet, View } from 'react-native';
import { fetchSimilar } from '../../api/related';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useServerView } from '../../hooks/useServerView';
import { layout } from '../../theme/tokens';
import { Rail } from '../items/Rail';
import { CatalogueCredit } from '../matches/CatalogueCredit';
import { personTilesOf } from './detailFacts';
import { Versions } from './Versions';

const titleOf = item => item.title;

function FilledRail({ items, ...railProps }) {
  return items?.length > 0 ? <Rail items={items} {...railProps} /> : null;
}

/** The end of Detail: cast, versions, extras, the next episode and More like this. */
export function Related({ item }) {
  const { playItem } = useOpenItem();
  const similar = useServerView(`similar:${item.id}`, (client, signal) =>
    fetchSimilar(client, item.id, { signal }),
  );

  return (
    <View style={styles.sections}>
      <FilledRail title="Cast and crew" items={personTilesOf(item.people)} />
      <Versions item={item} />
      <FilledRail
        title="Extras"
        items={item.extras}
        nameOf={titleOf}
        onPressItem={playItem}
      />
      {item.kind === 'episode' && item.next && (
        <Rail title="Next episode" items={[item.next]} nameOf={titleOf} />
      )}
      <FilledRail title="More like this" items={similar.data?.items} />
      {item.hasCatalogueDetails && <CatalogueCredit style={styles.credit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: layout.sectionGap, paddingTop: layout.sectionGap },
  credit: { paddingHorizontal: layout.pageEdge },
});
