import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { isOnTelevision, isSoundOnly } from '../../playback/video/playerState';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { CastButton } from '../cast/CastButton';
import { useCast } from '../cast/useCast';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';
import { useIsNarrow } from './useIsNarrow';

function PictureButtons({ player }) {
  const isFilling = useStore(player.state, ({ fit }) => fit === 'cover');
  const hasStarted = useStore(player.state, now => now.hasStarted);
  return (
    <>
      <IconButton
        icon={PictureInPicture}
        label="Picture in picture"
        disabled={!hasStarted}
        onPress={() => player.viewRef.current?.enterPictureInPicture()}
      />
      <IconButton
        icon={isFilling ? Minimize : Maximize}
        label={isFilling ? 'Fit to screen' : 'Fill screen'}
        onPress={() => player.setFit(isFilling ? 'contain' : 'cover')}
      />
    </>
  );
}

/**
 * Close, the `title` over its `caption`, and the buttons that send the picture
 * elsewhere.
 */
export function TopBar({ player, title, caption, onClose }) {
  const { AirPlayButton } = useServices().platform.video;
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const areTitlesBelow = useIsNarrow() && height > width;
  const hasPictureHere = useStore(
    player.state,
    now => !isOnTelevision(now) && !isSoundOnly(now),
  );
  const isCasting = useStore(player.state, now => now.isCasting);
  const displayName = useCast(now => now.displayName);
  const facts = joinFacts(
    isCasting && `Playing on ${displayName ?? 'the display'}`,
    caption,
  );
  const titles = (
    <View style={styles.titles}>
      {Boolean(title) && (
        <Txt role="heading" variant="headingSmall" numberOfLines={1} compact>
          {title}
        </Txt>
      )}
      {facts !== '' && (
        <Txt
          variant="supporting"
          numberOfLines={areTitlesBelow ? 2 : 1}
          compact
        >
          {facts}
        </Txt>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton icon={X} label="Close" glyphSize={24} onPress={onClose} />
        <View style={styles.middle}>{!areTitlesBelow && titles}</View>
        <CastButton isOverPlayer />
        {AirPlayButton && !isCasting && (
          <AirPlayButton color={colors.textMain} style={styles.airPlay} />
        )}
        {hasPictureHere && <PictureButtons player={player} />}
      </View>
      {areTitlesBelow && titles}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.controlHeight,
  },
  middle: { flex: 1 },
  titles: { paddingHorizontal: space.md },
  airPlay: { width: layout.minTarget, height: layout.minTarget },
});
