import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { useHasLargeText, useTextScale } from '../../hooks/useTextScale';
import { creditOf } from '../../playback/audio/musicState';
import { openSheet } from '../../stores/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, opacity, radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { DragHandle } from '../ui/DragHandle';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { spokenActionProps } from '../ui/reorderActions';
import { SwipeToRemove } from '../ui/SwipeToRemove';
import { Txt } from '../ui/Txt';
import { QueueEntrySheet } from './QueueEntrySheet';
import { useQueueEntryActions } from './useQueueEntryActions';

const WORDS_HEIGHT = 42;

/** Rows share one height, so that a long queue can open in its middle. */
export function useQueueRowHeight() {
  return Math.round(space.lg + WORDS_HEIGHT * useTextScale());
}

export const QueueRow = memo(function QueuedItem({ entry, isLifted, onDrag }) {
  const { key, item } = entry;
  const { music } = useServices();
  const { colors } = useTheme();
  const isCurrent = useMusic(now => now.currentKey === key);
  const isOutOfReach = useIsOutOfReach(item);
  const hasLargeText = useHasLargeText();
  const { actions, remove } = useQueueEntryActions(entry);
  const surface = {
    height: useQueueRowHeight(),
    backgroundColor: isLifted ? colors.brandWash : colors.raised,
  };
  const showActions = () =>
    openSheet(QueueEntrySheet, { entry }, { stacked: true });

  return (
    <SwipeToRemove enabled={!isLifted} onRemove={remove}>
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
          {...spokenActionProps(actions)}
          style={styles.main}
        >
          {!hasLargeText && (
            <Artwork
              item={item}
              width={44}
              radius={radius.thumbnail}
              style={isOutOfReach && styles.dimmed}
            />
          )}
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
        <DragHandle
          title={item.title}
          isLifted={isLifted}
          onLift={onDrag}
          onShowMoves={showActions}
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
