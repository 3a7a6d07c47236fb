import { MAX_BLOCKS } from '../../../../../contract/channels';
import { openSheet } from '../../../../stores/sheets';
import { ChipGroup } from '../../../ui/ChipGroup';
import { ChoiceSheet } from '../../../ui/ChoiceSheet';
import { FoldingPanel } from '../../../ui/FoldingPanel';
import { SheetNote } from '../../../ui/SheetNote';
import { AddChip } from '../rules/AddChip';
import { withTimeZone } from './blockEdits';
import { ClockRows } from './ClockRows';
import { describeClock } from './describeClock';
import { EditBlockSheet } from './EditBlockSheet';
import { REST_OPTIONS, Week } from './Week';

/**
 * When a channel plays what. `channel` is the form's values, with the `seed` and
 * `channelId` of its `preview`. `onChange` takes the changed fields.
 */
export function ClockFields({ channel, labels, preview, onChange }) {
  const { blocks, playsOnlyBlocks } = channel;
  const change = changes => onChange(withTimeZone(channel, changes));

  const editBlock = at =>
    openSheet(
      EditBlockSheet,
      { channel, at, labels, onChange: change },
      { tall: true },
    );
  const editRest = () =>
    openSheet(ChoiceSheet, {
      title: 'At other times',
      options: REST_OPTIONS,
      value: playsOnlyBlocks,
      onChoose: isOffAir => change({ playsOnlyBlocks: isOffAir }),
    });

  return (
    <FoldingPanel
      title="Times and bumpers"
      summary={describeClock(channel)}
      startsOpen={blocks.length > 0}
    >
      {blocks.length > 0 ? (
        <Week
          channel={channel}
          labels={labels}
          preview={preview}
          onEditBlock={editBlock}
          onEditRest={editRest}
        />
      ) : (
        <SheetNote>
          A block plays its own mix at set times, such as cartoons on Saturday
          morning.
        </SheetNote>
      )}
      {blocks.length < MAX_BLOCKS && (
        <ChipGroup>
          <AddChip
            label="Add a block"
            onPress={() => editBlock(blocks.length)}
          />
        </ChipGroup>
      )}
      <ClockRows
        channel={channel}
        labels={labels}
        preview={preview}
        onChange={change}
      />
    </FoldingPanel>
  );
}
