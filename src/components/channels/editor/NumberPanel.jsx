import { MAX_CHANNEL_NUMBER } from '../../../../contract/channels';
import { joinFacts } from '../../../../contract/wording/formatText';
import { Field } from '../../form/Field';
import { FoldingPanel } from '../../ui/FoldingPanel';
import { SwitchRow } from '../../ui/SwitchRow';
import { numberTyped } from './channelForm';
import { PanelRows } from './PanelRows';

/** With no number typed, a channel keeps its `savedNumber` or takes the next one. */
export function NumberPanel({ channel, savedNumber, onChange }) {
  const { number, isParked } = channel;
  const shownNumber = number ?? savedNumber;
  const summary = joinFacts(
    shownNumber ? `Channel ${shownNumber}` : 'Automatic',
    isParked && 'Parked',
  );

  return (
    <FoldingPanel title="Number and parking" summary={summary}>
      <Field
        label="Number"
        placeholder={`${savedNumber ?? 'Automatic'}`}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={`${MAX_CHANNEL_NUMBER}`.length}
        value={`${number ?? ''}`}
        onChangeText={text => onChange({ number: numberTyped(text) || null })}
      />
      <PanelRows>
        <SwitchRow
          label="Parked"
          hint="It leaves the guide and keeps its place until you bring it back."
          value={isParked}
          onChange={isOn => onChange({ isParked: isOn })}
        />
      </PanelRows>
    </FoldingPanel>
  );
}
