import { ErrorText } from '../../../form/ErrorText';
import { Txt } from '../../../ui/Txt';
import { describeMatches } from './describePreview';

const Status = ({ children }) => (
  <Txt variant="supporting" color="textMuted" align="center" aria-live="polite">
    {children}
  </Txt>
);

/** The line above Save: why it was refused, what it will ask, or what the preview found. */
export function SaveStatus({ refusal, question, preview: { current, error } }) {
  if (question) {
    return (
      <Status>{`${question.title} Choose “${question.confirmLabel}”.`}</Status>
    );
  }
  const problem = refusal ?? current?.problem;
  if (problem) {
    return <ErrorText message={problem} />;
  }
  return (
    !error && (
      <Status>{current ? describeMatches(current) : 'Counting…'}</Status>
    )
  );
}
