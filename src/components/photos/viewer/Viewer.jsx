import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { OverMedia } from '../../../theme/ThemeProvider';
import { BLACK } from '../../../theme/themes';
import { layout, space } from '../../../theme/tokens';
import { Fade } from '../../player/Fade';
import { IconButton } from '../../ui/IconButton';
import { RetryRow } from '../../ui/RetryRow';
import { Pager } from './Pager';
import { usePictureLoading } from './usePictureLoading';
import { useSlideshow } from './useSlideshow';
import { ViewerBars } from './ViewerBars';

const PLAY_DISC_SIZE = 72;
const CANNOT_LOAD =
  "Can't load this picture. Check that your server and its drive are on.";

/**
 * Shows the photo at `index` of `photos`, which is `{ total, itemAt(index) }`,
 * with `error` and `refresh` where a part of the list can fail to load.
 */
export function Viewer({ photos, index, onPage, isSlideshow }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { playItem } = useOpenItem();
  const loading = usePictureLoading();
  // One of 'bars', 'bare' and 'slideshow'.
  const [mode, setMode] = useState(isSlideshow ? 'slideshow' : 'bars');
  const item = photos.itemAt(index);
  const outcome = loading.outcomeOf(item);

  useSlideshow({
    isPlaying: mode === 'slideshow' && isFocused,
    index,
    isReady: Boolean(outcome),
    onNext: () => onPage((index + 1) % photos.total),
  });

  const close = useCallback(() => navigation.goBack(), [navigation]);
  const toggleBars = useCallback(
    () => setMode(now => (now === 'bars' ? 'bare' : 'bars')),
    [],
  );

  const problem = item
    ? outcome === 'failed' && { message: CANNOT_LOAD, onRetry: loading.retry }
    : photos.error && {
        message: photos.error.message,
        onRetry: photos.refresh,
      };
  const foot = { bottom: insets.bottom + space.sm };

  return (
    <OverMedia>
      {isFocused && <StatusBar hidden />}
      <View style={styles.viewer} onAccessibilityEscape={close}>
        <Pager
          photos={photos}
          index={index}
          loading={loading}
          onPage={onPage}
          onTap={toggleBars}
          onClose={close}
        />
        <Fade isShown={mode === 'bars'}>
          <ViewerBars
            item={item}
            index={index}
            total={photos.total}
            onPage={onPage}
            onSlideshow={() => setMode('slideshow')}
            onClose={close}
          />
        </Fade>
        <View style={[StyleSheet.absoluteFill, styles.controls]}>
          {item?.kind === 'homevideo' && (
            <IconButton
              variant="scrim"
              icon={Play}
              filled
              size={PLAY_DISC_SIZE}
              label={`Play ${item.title}`}
              onPress={() => playItem(item)}
            />
          )}
          {mode === 'slideshow' && (
            <IconButton
              variant="scrim"
              icon={Pause}
              filled
              label="Pause slideshow"
              onPress={toggleBars}
              style={[styles.pause, foot]}
            />
          )}
          {problem && <RetryRow {...problem} style={[styles.problem, foot]} />}
        </View>
      </View>
    </OverMedia>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: BLACK, overflow: 'hidden' },
  controls: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pause: { position: 'absolute' },
  problem: {
    position: 'absolute',
    width: '90%',
    maxWidth: layout.formMaxWidth,
    marginBottom: layout.barHeight + space.md,
  },
});
