import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { textSubtitleIdOf } from '../../playback/video/createTracks';
import { space } from '../../theme/tokens';
import { joinFacts } from '../../utils/formatText';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { Txt } from '../ui/Txt';
import { SubtitleTiming } from './SubtitleTiming';

const CHANNEL_LAYOUTS = { 1: 'Mono', 2: 'Stereo', 6: '5.1', 8: '7.1' };

function Group({ title, children }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Txt role="heading" variant="overline" color="textHint">
        {title}
      </Txt>
      {children}
    </View>
  );
}

function SubtitleRows({ player, now }) {
  const { stream, subtitle, cues } = now;
  const loadingId = cues ? null : textSubtitleIdOf(now);
  return (
    <Group title="Subtitles">
      <SheetRow
        label="Off"
        reason={
          stream.subtitleTracks.length === 0
            ? 'This video has no subtitles.'
            : undefined
        }
        selected={subtitle === null}
        onPress={() => player.chooseSubtitle(null)}
      />
      {stream.subtitleTracks.map(track => (
        <SheetRow
          key={track.id}
          label={track.name}
          reason={joinFacts(
            track.external ? 'External' : 'Embedded',
            track.isPicture && 'Drawn into the video',
            track.id === loadingId && 'Loading…',
          )}
          selected={track.id === subtitle?.id}
          onPress={() => player.chooseSubtitle(track)}
        />
      ))}
    </Group>
  );
}

function AudioRows({ player, stream }) {
  return (
    <Group title="Audio">
      {stream.audioTracks.map((track, index) => {
        const label = track.name ?? track.title ?? `Track ${index + 1}`;
        return (
          <SheetRow
            key={track.id}
            label={label}
            reason={joinFacts(
              track.title !== label && track.title,
              CHANNEL_LAYOUTS[track.channels],
            )}
            selected={track.id === stream.audioTrackId}
            onPress={() => player.chooseAudio(track)}
          />
        );
      })}
    </Group>
  );
}

/** One menu for subtitles and audio. It stays open, so that both can be chosen. */
export function TracksSheet({ player }) {
  const now = useStore(player.state);
  const { stream } = now;
  const isDrawnHere =
    textSubtitleIdOf(now) !== null && !now.isCasting && !now.isAirPlay;
  return (
    <Sheet
      title="Subtitles and audio"
      footer={
        isDrawnHere && (
          <SubtitleTiming
            delaySec={now.subtitleDelaySec}
            onChange={player.setSubtitleDelay}
          />
        )
      }
    >
      {stream && <SubtitleRows player={player} now={now} />}
      {stream?.audioTracks.length > 0 && (
        <AudioRows player={player} stream={stream} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: space.xs } });
