import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { useStore } from '../../hooks/useStore';
import { textSubtitleIdOf } from '../../playback/video/createTracks';
import { isOnTelevision } from '../../playback/video/playerState';
import { space } from '../../theme/tokens';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { TwoPartPill } from '../ui/TwoPartPill';
import { SubtitleTiming } from './SubtitleTiming';

const PARTS = [
  { value: 'subtitles', label: 'Subtitles' },
  { value: 'audio', label: 'Audio' },
];
const CHANNEL_LAYOUTS = { 1: 'Mono', 2: 'Stereo', 6: '5.1', 8: '7.1' };

function SubtitleRows({ player, now }) {
  const { stream, subtitle, cues } = now;
  const loadingId = cues ? null : textSubtitleIdOf(now);
  const hasNone = stream.subtitleTracks.length === 0;
  return (
    <>
      <SheetRow
        label="Off"
        reason={hasNone ? 'This video has no subtitles.' : undefined}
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
    </>
  );
}

function AudioRows({ player, now: { stream } }) {
  return stream.audioTracks.map((track, index) => {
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
  });
}

/** One menu for subtitles and audio. It stays open, so that both can be chosen. */
export function TracksSheet({ player }) {
  const now = useStore(player.state);
  const [part, setPart] = useState('subtitles');
  const Rows = part === 'subtitles' ? SubtitleRows : AudioRows;
  const canNudge =
    part === 'subtitles' &&
    textSubtitleIdOf(now) !== null &&
    !isOnTelevision(now);

  return (
    <Sheet
      title="Subtitles and audio"
      footer={
        canNudge && (
          <SubtitleTiming
            delaySec={now.subtitleDelaySec}
            onChange={player.setSubtitleDelay}
          />
        )
      }
    >
      {now.stream?.audioTracks.length > 0 && (
        <TwoPartPill
          label="Show"
          options={PARTS}
          value={part}
          onChange={setPart}
          style={styles.parts}
        />
      )}
      {now.stream && <Rows player={player} now={now} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ parts: { marginBottom: space.sm } });
