import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Equal from 'lucide-react-native/icons/equal';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { clamp } from '../../lib/clamp';
import { openSheet } from '../../overlays/sheets';
import { creditOf } from '../../playback/audio/musicState';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, opacity, radius, space } from '../../theme/tokens';
import { maxFontScale } from '../../theme/type';
import { joinFacts, joinSpoken } from '../../utils/formatText';
import { Artwork } from '../media/Artwork';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { SwipeToRemove } from '../ui/SwipeToRemove';
import { Txt } from '../ui/Txt';
import { ENTRY_ACTIONS, QueueEntrySheet, removeEntry } from './QueueEntrySheet';

const WORDS_HEIGHT = 42;
const SPOKEN_ACTIONS = ENTRY_ACTIONS.map(({ label }) => ({
  name: label,
  label,
}));

/** Rows share one height, so that a long queue can open in its middle. */
export function useQueueRowHeight() {
  const { fontScale } = useWindowDimensions();
  const scale = clamp(fontScale, 1, maxFontScale.content);
  return Math.round(space.lg + WORDS_HEIGHT * scale);
}

export const QueueRow = memo(function QueuedItem({ entry, isLifted, onDrag }) {
  const { key, item } = entry;
  const { music } = useServices();
  const { colors } = useTheme();
  const isCurrent = useMusic(now => now.currentKey === key);
  const isOutOfReach = useIsOutOfReach(item);
  const surface = {
    height: useQueueRowHeight(),
    backgroundColor: isLifted ? colors.brandWash : colors.raised,
  };
  const showActions = () =>
    openSheet(QueueEntrySheet, { entry }, { stacked: true });
  const act = ({ nativeEvent }) =>
    ENTRY_ACTIONS.find(({ label }) => label === nativeEvent.actionName).run(
      music,
      entry,
    );

  return (
    <SwipeToRemove
      enabled={!isLifted}
      onRemove={() => removeEntry(music, entry)}
    >
      <View style={[styles.row, surface]}>
        <Press
          feedback="row"
          label={joinSpoken(
            item.title,
            creditOf(item),
            isCurrent && 'now playing',
            isOutOfReach && 'not downloaded',
          )}
          onPress={() => music.jumpTo(key)}
          accessibilityActions={SPOKEN_ACTIONS}
          onAccessibilityAction={act}
          style={styles.main}
        >
          <Artwork
            item={item}
            width={44}
            radius={radius.thumbnail}
            style={isOutOfReach && styles.dimmed}
          />
          <View style={styles.words}>
            <Txt
              variant="itemName"
              color={isCurrent ? 'brand' : 'textMain'}
              numberOfLines={1}
            >
              {item.title}
            </Txt>
            <Txt variant="supporting" color="textMuted" numberOfLines={1}>
              {joinFacts(
                isCurrent && 'Now playing',
                isOutOfReach && 'Not downloaded',
                creditOf(item),
              )}
            </Txt>
          </View>
        </Press>
        <IconButton
          icon={EllipsisVertical}
          color="textHint"
          label={`Move or remove ${item.title}`}
          onPress={showActions}
        />
        <IconButton
          icon={Equal}
          color={isLifted ? 'brand' : 'textHint'}
          label={`${isLifted ? 'Moving' : 'Reorder'} ${item.title}`}
          onPressIn={onDrag}
          // A screen reader can't drag, and has the row's own actions instead.
          accessible={false}
          importantForAccessibility="no"
        />
      </View>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.sheetEdge,
    paddingRight: space.xxs,
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  dimmed: { opacity: opacity.disabled },
  words: { flex: 1 },
});
