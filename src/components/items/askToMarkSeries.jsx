import { closeSheet, openSheet } from '../../stores/sheets';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

function SecondTapSheet({ series, onMark, onUndo }) {
  const choosing = onChoose => () => {
    closeSheet();
    onChoose();
  };
  const answers = (
    <>
      <Button label="Go back to where I was" onPress={choosing(onUndo)} />
      <Button
        variant="outlined"
        label="Mark all as unwatched"
        onPress={choosing(onMark)}
      />
    </>
  );
  return (
    <Sheet title="Marked by mistake?" footer={answers}>
      <Txt color="textMuted">
        {`You've just marked all of ${series.title} as watched. Going back keeps the episodes that you had seen.`}
      </Txt>
    </Sheet>
  );
}

/**
 * Asks before every episode is marked as `type`, 'watched' or 'unwatched'.
 * `onUndo` is given where the series has only just been marked the other way.
 */
export async function askToMarkSeries({ series, type, onMark, onUndo }) {
  const question = {
    title: `Mark every episode as ${type}?`,
    message: `This changes where ${series.title} carries on.`,
    confirmLabel: `Mark all as ${type}`,
  };
  if (onUndo && type === 'unwatched') {
    openSheet(SecondTapSheet, { series, onMark, onUndo });
  } else if (onUndo) {
    onUndo();
  } else if (await confirm(question)) {
    onMark();
  }
}
