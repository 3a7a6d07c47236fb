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
import { ReorderableRow } from '../media/ReorderableRow';
import { Txt } from '../ui/Txt';
import { QueueEntrySheet } from './QueueEntrySheet';
import { useQueueEntryActions } from './useQueueEntryActions';

const WORDS_HEIGHT = 42;

/** Rows share one height, so that a long queue can open in its middle. */
export function useQueueRowHeight() {
  return Math.round(space.lg + WORDS_HEIGHT * useTextScale());
}

export const QueueRow = memo(function QueuedItem({ entry, isLifted, onLift }) {
  const { key, item } = entry;
  const { music } = useServices();
  const { colors } = useTheme();
  const isCurrent = useMusic(now => now.currentKey === key);
  const isOutOfReach = useIsOutOfReach(item);
  const hasLargeText = useHasLargeText();
  const { actions, remove } = useQueueEntryActions(entry);
  const height = useQueueRowHeight();
  const showActions = () =>
    openSheet(QueueEntrySheet, { entry }, { stacked: true });

  return (
    <ReorderableRow
      title={item.title}
      moreLabel={`Move or remove ${item.title}`}
      label={joinSpoken(
        item.title,
        creditOf(item),
        isCurrent && 'now playing',
        isOutOfReach && 'not downloaded',
      )}
      onPress={() => music.jumpTo(key)}
      actions={actions}
      isLifted={isLifted}
      onLift={onLift}
      onRemove={remove}
      onMore={showActions}
      style={[styles.inSheet, { height, backgroundColor: colors.raised }]}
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
    </ReorderableRow>
  );
});

const styles = StyleSheet.create({
  inSheet: { paddingLeft: layout.sheetEdge, paddingRight: space.xxs },
  dimmed: { opacity: opacity.disabled },
  words: { flex: 1 },
});
