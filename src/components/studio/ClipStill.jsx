import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { useOpenItem } from '../../hooks/useOpenItem';
import { OverMedia } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { useBackdropHeight } from '../detail/Backdrop';
import { Artwork } from '../media/Artwork';
import { usePageWidth } from '../media/usePageWidth';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';

const DISC_SIZE = 60;

/** A clip's whole frame. It starts below the status bar, which would hide part of it. */
export function ClipStill({ item, isRaw, canPlay }) {
  const width = usePageWidth();
  const { top } = useSafeAreaInsets();
  const height = useBackdropHeight() - top;
  const { playItem } = useOpenItem();
  const isOutOfReach = useIsOutOfReach(item);

  return (
    <View style={{ paddingTop: top }}>
      <OverMedia>
        <Artwork
          item={item}
          width={width}
          height={height}
          radius={0}
          fit="contain"
        >
          {canPlay && !isOutOfReach && (
            <View style={styles.middle}>
              <IconButton
                variant="scrim"
                icon={Play}
                filled
                size={DISC_SIZE}
                label={`Play ${item.title}`}
                onPress={() => playItem(item)}
              />
            </View>
          )}
          {isRaw && <Badge label="RAW" tone="scrim" style={styles.badge} />}
        </Artwork>
      </OverMedia>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', left: layout.pageEdge, bottom: space.md },
});
