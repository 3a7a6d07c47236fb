import { joinFacts } from '../../../../../contract/wording/formatText';
import { openSheet } from '../../../../stores/sheets';
import { FoldingPanel } from '../../../ui/FoldingPanel';
import { SwitchRow } from '../../../ui/SwitchRow';
import { ValueRow } from '../../../ui/ValueRow';
import { describeInARow } from '../describeRules';
import { PanelRows } from '../PanelRows';
import { EpisodeSheet } from './EpisodeSheet';

/** How one series of a mix plays. `onChange` takes the changed `settings`. */
export function SeriesPanel({ settings, isInOrder, labels, onChange }) {
  const { id, startWithId, inARow } = settings;
  const start = isInOrder && startWithId && labels.of('itemIds', startWithId);
  const summary = joinFacts(
    start && `From ${start}`,
    inARow > 1 ? describeInARow(inARow) : 'One at a time',
  );

  const chooseEpisode = () =>
    openSheet(
      EpisodeSheet,
      {
        seriesId: id,
        episodeId: startWithId,
        labels,
        onChoose: episodeId => onChange({ startWithId: episodeId }),
      },
      { stacked: true },
    );

  return (
    <FoldingPanel title={labels.of('seriesIds', id)} summary={summary}>
      <PanelRows>
        {isInOrder && (
          <ValueRow
            label="Start from"
            value={start || 'Not chosen'}
            onPress={chooseEpisode}
          />
        )}
        <SwitchRow
          label={describeInARow(inARow)}
          value={inARow > 1}
          onChange={isOn => onChange({ inARow: isOn ? 2 : 1 })}
        />
      </PanelRows>
    </FoldingPanel>
  );
}
