import { MAX_CHANNEL_NUMBER } from '../../../../contract/channels';
import { joinFacts } from '../../../../contract/wording/formatText';
import { Field } from '../../form/Field';
import { FoldingPanel } from '../../ui/FoldingPanel';
import { SwitchRow } from '../../ui/SwitchRow';
import { numberTyped } from './channelForm';
import { PanelRows } from './PanelRows';

/** How a channel is listed. With no number typed, it keeps its `savedNumber` or takes the next. */
export function ListingPanel({ form, savedNumber }) {
  const { number, isParked } = form.values;
  const shownNumber = number ?? savedNumber;
  const summary = joinFacts(
    shownNumber ? `Channel ${shownNumber}` : 'The next number',
    isParked && 'Parked',
  );

  return (
    <FoldingPanel title="In the guide" summary={summary}>
      <Field
        label="Number"
        placeholder={`${savedNumber ?? 'The next one'}`}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={`${MAX_CHANNEL_NUMBER}`.length}
        value={`${number ?? ''}`}
        error={form.errors.number}
        onChangeText={text => form.setValue('number', numberTyped(text))}
      />
      <PanelRows>
        <SwitchRow
          label="Parked"
          hint="It leaves the guide and keeps its place until you bring it back."
          value={isParked}
          onChange={isOn => form.setValue('isParked', isOn)}
        />
      </PanelRows>
    </FoldingPanel>
  );
}
