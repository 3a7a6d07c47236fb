import { ErrorText } from '../../../form/ErrorText';
import { Txt } from '../../../ui/Txt';
import { describeMatches } from './describePreview';

/** The line above Save: why it is refused, or else how much would play. */
export function SaveStatus({ problem, preview }) {
  if (problem) {
    return <ErrorText message={problem} />;
  }
  return (
    !preview.error && (
      <Txt
        variant="supporting"
        color="textMuted"
        align="center"
        aria-live="polite"
      >
        {preview.current ? describeMatches(preview.current) : 'Counting…'}
      </Txt>
    )
  );
}
