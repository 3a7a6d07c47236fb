import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockFields } from '../../../../../contract/channels';
import { closeSheet } from '../../../../stores/sheets';
import { space } from '../../../../theme/tokens';
import { ErrorText } from '../../../form/ErrorText';
import { Field } from '../../../form/Field';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { Sheet } from '../../../ui/Sheet';
import { Txt } from '../../../ui/Txt';
import { describeClash } from '../describeRules';
import { describeMatches } from '../preview/describePreview';
import { findClash } from '../rules/groups';
import { NEW_BLOCK, withBlockAt, withoutBlockAt } from './blockEdits';
import { BlockPlays } from './BlockPlays';
import { DaysField } from './DaysField';
import { describeWhen, overlapAmong } from './describeClock';
import { HoursField } from './HoursField';
import { PlaysField } from './PlaysField';
import { useBlockPreview } from './useBlockPreview';

function Matches({ pool }) {
  return pool?.itemCount === 0 ? (
    <ErrorText message="Nothing matches yet. Try fewer rules." />
  ) : (
    <Txt
      variant="supporting"
      color="textMuted"
      align="center"
      aria-live="polite"
    >
      {pool ? describeMatches(pool) : 'Counting…'}
    </Txt>
  );
}

/**
 * Edits the block in the place `at` of a channel, or adds one if that is past the end.
 * Nothing changes until Done, when `onChange` takes the channel's changed fields.
 */
export function EditBlockSheet({ channel, at, labels, onChange }) {
  const isNew = at === channel.blocks.length;
  const original = isNew ? NEW_BLOCK : channel.blocks[at];
  const [block, setBlock] = useState(original);
  const [hasTriedDone, setHasTriedDone] = useState(false);
  const change = changes => setBlock(current => ({ ...current, ...changes }));

  const mistake = blockFields.safeParse(block).error?.issues[0].message;
  const overlap = overlapAmong(withBlockAt(channel.blocks, at, block));
  const fits = !mistake && !overlap;
  const problem = overlap ?? (hasTriedDone && mistake);
  const { pool, error } = useBlockPreview(channel, { block, at, fits });

  async function finish() {
    setHasTriedDone(true);
    const clash = !block.isOffAir && findClash(block);
    if (fits && (!clash || (await confirm(describeClash(clash, labels))))) {
      const done = blockFields.parse({ ...block, ...clash?.changes });
      closeSheet();
      onChange({ blocks: withBlockAt(channel.blocks, at, done) });
    }
  }

  async function remove() {
    const isSure = await confirm({
      title: 'Remove this block?',
      message: describeWhen(original),
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) {
      closeSheet();
      onChange(withoutBlockAt(channel, at));
    }
  }

  return (
    <Sheet
      title={isNew ? 'New block' : 'Edit block'}
      isDirty={!isEqual(block, original)}
      footer={
        <>
          <ErrorText message={problem} />
          {!problem && !error && !block.isOffAir && <Matches pool={pool} />}
          <Button label="Done" onPress={finish} />
        </>
      }
    >
      <View style={styles.fields}>
        <Field
          label="Block name"
          placeholder="Optional"
          maxLength={80}
          returnKeyType="done"
          value={block.name}
          onChangeText={name => change({ name })}
        />
        <DaysField days={block.days} onChange={days => change({ days })} />
        <HoursField block={block} onChange={change} />
        <PlaysField block={block} onChange={change} />
        {!block.isOffAir && (
          <BlockPlays
            block={block}
            usual={channel}
            slots={pool?.slots}
            labels={labels}
            onChange={change}
          />
        )}
        {!isNew && (
          <Button
            variant="outlined"
            destructive
            label="Remove block"
            onPress={remove}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
