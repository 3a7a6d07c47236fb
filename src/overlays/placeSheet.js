import { StyleSheet } from 'react-native';
import { layout, radius, space } from '../theme/tokens';

const MAX_HEIGHT_SHARE = 0.72;
// On a small phone that share would leave room for only a row or two.
const ROOMY_HEIGHT = 600;
const PANEL_WIDTH = 360;

const heightOn = (screen, tall) =>
  tall
    ? { height: screen.height }
    : { maxHeight: Math.max(screen.height * MAX_HEIGHT_SHARE, ROOMY_HEIGHT) };

const atBottom = ({ screen, insets, cardHeight, tall }) => ({
  isSidePanel: false,
  distance: cardHeight,
  stageStyle: styles.lowStage,
  cardStyle: [
    styles.card,
    {
      ...heightOn(screen, tall),
      marginTop: insets.top + layout.minTarget,
      paddingBottom: insets.bottom,
    },
  ],
});

const inMiddle = ({ screen, insets, cardHeight, tall }) => ({
  isSidePanel: false,
  distance: (screen.height + cardHeight) / 2,
  stageStyle: styles.middleStage,
  cardStyle: [
    styles.card,
    styles.floating,
    { ...heightOn(screen, tall), marginVertical: insets.top + space.md },
  ],
});

const atSide = ({ insets }) => ({
  isSidePanel: true,
  distance: PANEL_WIDTH + insets.right,
  stageStyle: styles.lowStage,
  cardStyle: [
    styles.panel,
    {
      width: PANEL_WIDTH + insets.right,
      paddingTop: insets.top + space.lg,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
    },
  ],
});

/**
 * Where a sheet's card stands, and the `distance` that it slides to get there:
 * at the bottom of a phone, in the middle of a tablet, and at the right of a
 * turned phone or of any turned player, whose picture stays in view.
 */
export function placeSheet({ isTablet, overMedia, ...sizes }) {
  const isTurned = sizes.screen.width > sizes.screen.height;
  if (isTurned && (overMedia || !isTablet)) {
    return atSide(sizes);
  }
  return isTablet ? inMiddle(sizes) : atBottom(sizes);
}

const styles = StyleSheet.create({
  lowStage: { flex: 1, justifyContent: 'flex-end' },
  middleStage: { flex: 1, justifyContent: 'center' },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.sheetMaxWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { borderRadius: radius.sheet, overflow: 'hidden' },
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderTopLeftRadius: radius.sheet,
    borderBottomLeftRadius: radius.sheet,
  },
});
