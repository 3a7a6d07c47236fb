import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../contract/wording/formatText';
import { fetchIptvGroups } from '../../api/live';
import { useServerView } from '../../hooks/useServerView';
import { nameOfLineup } from '../../live/listings';
import { space } from '../../theme/tokens';
import { Field } from '../form/Field';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';
import { ViewStates } from '../ui/ViewStates';

const SEARCH_FROM_GROUPS = 10;
const MAX_ROWS = 80;

function noteFor({ length }) {
  if (length > MAX_ROWS) {
    return `Search to find the other ${formatCount(
      length - MAX_ROWS,
      'group',
    )}.`;
  }
  return length === 0 ? 'No group has that name.' : null;
}

/** Picks every channel, the favorites or a group. Providers have hundreds of groups. */
export function GroupSheet({ lineup, onChoose }) {
  const [typed, setTyped] = useState('');
  const view = useServerView('library:iptv:groups', (client, signal) =>
    fetchIptvGroups(client, { signal }),
  );
  const { groups = [], total } = view.data ?? {};
  const sought = typed.trim().toLowerCase();
  const found = groups.filter(({ name }) =>
    name.toLowerCase().includes(sought),
  );
  const note = groups.length > 0 && noteFor(found);

  const rowOf = (choice, count) => (
    <MenuRow
      key={JSON.stringify(choice)}
      label={nameOfLineup(choice)}
      reason={count ? formatCount(count, 'channel') : undefined}
      selected={
        choice.group === lineup.group && choice.favorites === lineup.favorites
      }
      onPress={() => onChoose(choice)}
    />
  );

  return (
    <Sheet title="Groups">
      {groups.length >= SEARCH_FROM_GROUPS && (
        <Field
          label="Search groups"
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.spaced}
        />
      )}
      {!sought && [rowOf({}, total), rowOf({ favorites: true })]}
      <ViewStates view={view} padded>
        {() =>
          found
            .slice(0, MAX_ROWS)
            .map(({ name, count }) => rowOf({ group: name }, count))
        }
      </ViewStates>
      {note && <SheetNote>{note}</SheetNote>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spaced: { marginVertical: space.sm } });
