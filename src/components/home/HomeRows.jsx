import { StyleSheet, View } from 'react-native';
import { isUnderWay } from '../../../contract/progressRules';
import { useDownloads } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { isActOn } from '../../lib/viewingActs';
import { layout } from '../../theme/tokens';
import { Rail } from '../items/Rail';
import { Arrive } from '../ui/Arrive';
import { SectionHeading } from '../ui/SectionHeading';
import { Txt } from '../ui/Txt';
import { FeatureCard } from './FeatureCard';
import { LibraryCard } from './LibraryCard';

const isPhoto = item => item.kind === 'photo';

const RAIL_PROPS = {
  continue: { shape: 'still' },
  nextUp: { shape: 'still' },
  recommended: { captionOf: item => item.reason },
  // "On this day in 2022" says more of a photo than "IMG_8501" does.
  rediscover: {
    nameOf: item => (isPhoto(item) ? item.caption : undefined),
    captionOf: item => (isPhoto(item) ? '' : undefined),
  },
};

function HomeRow({ id, title, items }) {
  if (items.length > 0) {
    return <Rail title={title} items={items} place={id} {...RAIL_PROPS[id]} />;
  }
  return (
    <>
      <SectionHeading title={title} />
      <Txt variant="supporting" color="textMuted" style={styles.hint}>
        Tap the heart on anything to keep it here.
      </Txt>
    </>
  );
}

/** Takes what was finished, marked or removed offline out of Continue watching. */
function useCurrentRows(rows) {
  const { progress } = useServices();
  const continuing = rows.find(row => row.id === 'continue');
  // The ids are joined into a string, since `useStore` would take each new
  // array for a change.
  const endedIds = useStore(progress.waiting, acts =>
    continuing?.items
      .filter(item => acts.some(act => isActOn(item, act)))
      .filter(item => !isUnderWay(progress.withUnsent(item).progress))
      .map(item => item.id)
      .join(),
  );
  return rows.map(row =>
    row === continuing && endedIds
      ? { ...row, items: row.items.filter(({ id }) => !endedIds.includes(id)) }
      : row,
  );
}

/**
 * The feature card, if it can play, and the server's rows. An empty row is left
 * out, unless it is Favorites.
 */
export function HomeRows({ featured, rows }) {
  const hasFeature = useDownloads(
    downloads => Boolean(featured) && downloads.isInReach(featured),
  );
  const shownRows = useCurrentRows(rows).filter(
    row => row.items.length > 0 || row.id === 'favorites',
  );

  return (
    <View style={styles.sections}>
      {hasFeature && (
        <Arrive>
          <FeatureCard item={featured} />
        </Arrive>
      )}
      {!featured && <LibraryCard />}
      {shownRows.map((row, index) => (
        <Arrive key={row.id} step={index + 1}>
          <HomeRow {...row} />
        </Arrive>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: layout.sectionGap },
  hint: { paddingHorizontal: layout.pageEdge },
});
