import { StyleSheet, View } from 'react-native';
import { MATCHING_ALL } from '../../../../contract/channelRules';
import { space } from '../../../theme/tokens';
import { Panel } from '../../ui/Panel';
import { TwoPartPill } from '../../ui/TwoPartPill';
import { describeClash, describeGroup } from './describeRules';
import { GroupFields } from './GroupFields';
import { openGroupSheet } from './GroupSheet';
import { Notice } from './Notice';
import { AddChip } from './rules/AddChip';
import { GroupRow } from './rules/GroupRow';
import {
  findClash,
  hasRoomIn,
  hasRules,
  mixWithGroups,
  seriesIdsIn,
  withGroupAt,
} from './rules/groups';
import { SeriesPanel } from './rules/SeriesPanel';
import { settingsOf, withSettings } from './rules/seriesSettings';

const ORDERS = [
  { value: 'shuffle', label: 'Shuffle' },
  { value: 'sequential', label: 'In order' },
];

function ClashNotice({ mix, labels, onChange }) {
  const clash = findClash(mix);
  if (!clash) {
    return null;
  }
  const { title, message, confirmLabel } = describeClash(clash, labels);
  const action = {
    label: confirmLabel,
    onPress: () => onChange(clash.changes),
  };
  return <Notice title={title} message={message} action={action} />;
}

/**
 * The groups, order and series of a `mix`, which is a channel's usual programme or
 * a block. `onChange` takes the changed fields.
 */
export function MixFields({ mix, labels, onChange }) {
  const { rules, also, order, series } = mix;
  const setGroups = groups => onChange(mixWithGroups(mix, groups));
  const setAlso = (at, group) =>
    setGroups([rules, ...withGroupAt(also, at, group)]);
  const editAlso = at =>
    openGroupSheet({
      title: 'Also play',
      subtitle: 'What matches here is added to the rest.',
      rules: also[at] ?? MATCHING_ALL,
      labels,
      onChange: group => setAlso(at, group),
    });
  // Until there is a rule, the whole library plays and there is nothing to add.
  const canAdd = hasRules(rules) && hasRoomIn(also);

  return (
    <View style={styles.parts}>
      <GroupFields
        rules={rules}
        labels={labels}
        onChange={group => setGroups([group, ...also])}
        notice={<ClashNotice mix={mix} labels={labels} onChange={onChange} />}
        action={
          canAdd && (
            <AddChip label="Also play" onPress={() => editAlso(also.length)} />
          )
        }
      />
      {also.length > 0 && (
        <Panel title="Also play">
          {also.map((group, at) => (
            <GroupRow
              key={at}
              description={describeGroup(group, labels)}
              onPress={() => editAlso(at)}
              onRemove={() => setAlso(at, MATCHING_ALL)}
              style={styles.group}
            />
          ))}
        </Panel>
      )}
      <View style={styles.order}>
        <TwoPartPill
          label="Order"
          options={ORDERS}
          value={order}
          onChange={chosen => onChange({ order: chosen })}
        />
        {seriesIdsIn(mix).map(id => (
          <SeriesPanel
            key={id}
            settings={settingsOf(series, id)}
            isInOrder={order === 'sequential'}
            labels={labels}
            onChange={changes =>
              onChange({ series: withSettings(series, id, changes) })
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.lg },
  group: {
    paddingLeft: space.lg,
    paddingRight: space.xxs,
    paddingVertical: space.xxs,
  },
  order: { gap: space.sm },
});
