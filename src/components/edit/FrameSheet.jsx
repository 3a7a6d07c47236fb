import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeError } from '../../api/ApiError';
import { chooseFrame, fetchFrames, undoArtworkChoice } from '../../api/edits';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { closeSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { layout, space } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { ErrorText } from '../form/ErrorText';
import { Artwork } from '../media/Artwork';
import { gridOf } from '../media/shapes';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { EmptyState } from '../ui/EmptyState';
import { Press } from '../ui/Press';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';

function Frame({ item, shape, frame, ...pressProps }) {
  const width = Math.min(useWindowDimensions().width, layout.sheetMaxWidth);
  // Large text takes no column away here, since a time always fits under a
  // frame.
  const { tileWidth } = gridOf(shape, { width, fontScale: 1 });
  const time = formatClock(frame.atSec);
  const { kind, title, year } = item;
  const withFrame = {
    kind,
    title,
    year,
    artworkUrl: frame.url,
    artworkType: 'frame',
  };
  return (
    <Press label={`Frame at ${time}`} style={styles.frame} {...pressProps}>
      <Artwork item={withFrame} shape={shape} width={tileWidth} />
      <Txt variant="caption" color="textMuted">
        {time}
      </Txt>
    </Press>
  );
}

/** Offers frames of a video, cropped to `shape`, as its picture in one `role`. */
export function FrameSheet({ item, role, shape }) {
  const { client, views } = useServices();
  const [{ isSaving, error }, setOutcome] = useState({});
  const frames = useServerView(
    `frames:${item.id}`,
    (_, signal) => fetchFrames(client, item.id, { signal }),
    { keep: false },
  );

  async function save(saving) {
    setOutcome({ isSaving: true });
    try {
      await saving;
      closeSheet();
      showToast({ message: 'Picture changed' });
      views.invalidate();
    } catch (refusal) {
      setOutcome({ error: describeError(refusal) });
    }
  }

  const renderFrame = frame => (
    <Frame
      key={frame.atSec}
      item={item}
      shape={shape}
      frame={frame}
      disabled={isSaving}
      onPress={() => save(chooseFrame(client, item.id, role, frame.atSec))}
    />
  );

  return (
    <Sheet
      title="Choose a frame"
      footer={
        <>
          {isSaving && <Dots style={styles.centered} />}
          <ErrorText message={error} />
          <Button
            variant="outlined"
            label="Use the original picture"
            disabled={isSaving}
            onPress={() => save(undoArtworkChoice(client, item.id, role))}
          />
        </>
      }
    >
      <ViewStates
        view={frames}
        padded
        isEmpty={found => found.length === 0}
        empty={
          <EmptyState
            title="No frames to choose from"
            hint="Upload a picture on the server's console instead."
          />
        }
      >
        {found => <View style={styles.grid}>{found.map(renderFrame)}</View>}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
  },
  frame: { gap: space.xxs },
  centered: { alignSelf: 'center' },
});
