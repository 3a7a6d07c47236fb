import { aboutKind } from '../../../contract/kinds';
import { describeUnmatched } from '../../../contract/wording/describeImport';
import { formatNumber } from '../../../contract/wording/formatText';
import { useIsAway } from '../../hooks/useIsAway';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { UnmatchedSheet } from './UnmatchedSheet';

const describeShare = ({ matchedCount, unmatchedCount }) =>
  [matchedCount, matchedCount + unmatchedCount].map(formatNumber).join(' of ');

function UnmatchedRow({ found }) {
  const isAway = useIsAway();
  const open = () => openSheet(UnmatchedSheet, { found });
  return (
    <ValueRow
      label="Not matched"
      value={formatNumber(found.unmatchedCount)}
      hint={isAway ? 'They are listed only at home.' : describeUnmatched(found)}
      onPress={isAway ? undefined : open}
    />
  );
}

/** How much of each kind was matched, and the way to what was not. */
export function MatchesPanel({ found }) {
  return (
    <Panel title="Matches">
      {found.matchedCount === 0 && (
        <ValueRow
          label="Nothing matched"
          hint="Check that the folders with your media are in Settings, under Folders."
        />
      )}
      {found.counts.map(count => (
        <ValueRow
          key={count.kind}
          label={aboutKind(count.kind).heading}
          value={describeShare(count)}
        />
      ))}
      {found.unmatchedCount > 0 && <UnmatchedRow found={found} />}
    </Panel>
  );
}
