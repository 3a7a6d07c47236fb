import { usesClock } from '../../../../../contract/channels';
import { cityOf } from '../../../../../contract/timeZones';
import { formatCount } from '../../../../../contract/wording/formatText';
import { openSheet } from '../../../../stores/sheets';
import { ChoiceSheet } from '../../../ui/ChoiceSheet';
import { ValueRow } from '../../../ui/ValueRow';
import { openChoices } from '../ChoicesSheet';
import { describeGroup } from '../describeRules';
import { PanelRows } from '../PanelRows';
import { fillerFrom } from './blockEdits';
import { describeStarts, START_OPTIONS } from './describeClock';
import { TimeZoneSheet } from './TimeZoneSheet';

function BumpersRow({ filler, count, labels, onChange }) {
  const chooseFolders = () =>
    openChoices({
      rule: 'folders',
      title: 'Folders of bumpers',
      chosen: filler?.folders ?? [],
      labels,
      onChange: folders => onChange({ filler: fillerFrom(folders, filler) }),
    });
  const whenSet = count > 0 ? formatCount(count, 'clip') : undefined;

  return (
    <ValueRow
      label="Bumpers"
      value={filler ? describeGroup(filler, labels) : 'None'}
      hint={filler ? whenSet : 'Short clips between programmes'}
      onPress={chooseFolders}
    />
  );
}

/** When programmes start, what fills the gaps, and whose clock a channel follows. */
export function ClockRows({ channel, labels, preview, onChange }) {
  const { startEveryMinutes, filler, timeZone } = channel;

  const chooseStarts = () =>
    openSheet(ChoiceSheet, {
      title: 'Programmes start',
      subtitle:
        'Bumpers or an “Up next” card fill the time until the next start.',
      options: START_OPTIONS,
      value: startEveryMinutes,
      onChoose: minutes => onChange({ startEveryMinutes: minutes }),
    });
  const chooseZone = () =>
    openSheet(
      TimeZoneSheet,
      { timeZone, onChoose: zone => onChange({ timeZone: zone }) },
      { tall: true },
    );

  return (
    <PanelRows>
      <ValueRow
        label="Programmes start"
        value={describeStarts(startEveryMinutes)}
        onPress={chooseStarts}
      />
      <BumpersRow
        filler={filler}
        count={preview?.fillerCount}
        labels={labels}
        onChange={onChange}
      />
      {usesClock(channel) && (
        <ValueRow
          label="Time zone"
          value={timeZone ? cityOf(timeZone) : 'The server’s'}
          onPress={chooseZone}
        />
      )}
    </PanelRows>
  );
}
