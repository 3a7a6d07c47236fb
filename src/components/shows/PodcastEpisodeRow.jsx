import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEpisode, joinFacts } from '../../../contract/wording/formatText';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { formatDay } from '../../utils/formatDate';
import { DownloadGlyph } from '../downloadControls/DownloadGlyph';
import { itemTarget } from '../downloadControls/targets';
import { useDownloadControl } from '../downloadControls/useDownloadControl';
import { useItemPress } from '../items/useItemPress';
import { Disc } from '../ui/Disc';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ListenChip } from './ListenChip';

function DownloadButton({ episode }) {
  const { status, fraction, label, press } = useDownloadControl(
    itemTarget(episode),
  );
  return (
    <Press label={`${label}: ${episode.title}`} onPress={press}>
      <Disc size={layout.minTarget}>
        <DownloadGlyph status={status} fraction={fraction} color="textHint" />
      </Disc>
    </Press>
  );
}

/** An episode in its podcast. A tap opens its notes, and the chip plays it. */
export const PodcastEpisodeRow = memo(function ListedEpisode({ episode }) {
  const { colors } = useTheme();
  const { item, isWatched, showActions, pressProps } = useItemPress(episode, {
    place: 'series',
  });

  return (
    <View style={[styles.block, { borderColor: colors.divider }]}>
      <Press feedback="row" style={styles.words} {...pressProps}>
        <Txt variant="overline" color="textHint">
          {joinFacts(
            episode.year && formatDay(episode.addedAt),
            formatEpisode(episode),
          )}
        </Txt>
        <Txt
          variant="itemName"
          color={isWatched ? 'textMuted' : 'textMain'}
          numberOfLines={2}
        >
          {episode.title}
        </Txt>
        {Boolean(episode.description) && (
          <Txt variant="supporting" color="textMuted" numberOfLines={2}>
            {episode.description.split('\n\n')[0]}
          </Txt>
        )}
      </Press>
      <View style={styles.controls}>
        <View style={styles.listen}>
          <ListenChip episode={item} isPlayed={isWatched} />
        </View>
        <DownloadButton episode={episode} />
        <IconButton
          icon={EllipsisVertical}
          color="textHint"
          label={`More for ${episode.title}`}
          onPress={showActions}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    justifyContent: 'space-between',
    marginHorizontal: layout.pageEdge,
    paddingBottom: space.xs,
    borderTopWidth: 1,
  },
  words: { gap: space.xxs, paddingTop: space.lg, paddingBottom: space.xxs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
  },
  listen: { flex: 1, flexDirection: 'row' },
});
