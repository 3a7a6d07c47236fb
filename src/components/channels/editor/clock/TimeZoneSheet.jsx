import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { cityOf } from '../../../../../contract/timeZones';
import { fetchTimeZones } from '../../../../api/channelClock';
import { useServerView } from '../../../../hooks/useServerView';
import { closeSheet } from '../../../../stores/sheets';
import { space } from '../../../../theme/tokens';
import { phoneTimeZone } from '../../../../utils/phoneTimeZone';
import { Field } from '../../../form/Field';
import { Sheet } from '../../../ui/Sheet';
import { SheetNote } from '../../../ui/SheetNote';
import { SheetRow } from '../../../ui/SheetRow';
import { ViewStates } from '../../../ui/ViewStates';

const MAX_SHOWN = 30;

const plain = text => deburr(text).trim().toLowerCase();

/** The zones whose city, continent or name holds `typed`, with the cities that begin so first. */
function search(zones, typed) {
  const cityIn = zone => plain(cityOf(zone.id));
  const found = zones.filter(zone =>
    plain(`${cityIn(zone)} ${zone.id} ${zone.name}`).includes(plain(typed)),
  );
  return sortBy(found, zone => !cityIn(zone).startsWith(plain(typed)), cityIn);
}

/** Offers the phone's zone and the channel's, and a search for any other. */
export function TimeZoneSheet({ timeZone, onChoose }) {
  const [typed, setTyped] = useState('');
  const zones = useServerView(
    'timeZones',
    (client, signal) => fetchTimeZones(client, { signal }),
    { keep: false },
  );
  const phoneZone = phoneTimeZone();

  const renderRow = ({ id, name }) => (
    <SheetRow
      key={id}
      label={cityOf(id)}
      reason={id === phoneZone ? 'This phone’s time zone' : name}
      selected={id === timeZone}
      onPress={() => {
        closeSheet();
        onChoose(id);
      }}
    />
  );

  function renderFound(all) {
    const found = search(all, typed);
    return (
      <>
        {found.slice(0, MAX_SHOWN).map(renderRow)}
        {found.length > MAX_SHOWN && (
          <SheetNote>Type more to find the rest.</SheetNote>
        )}
        {found.length === 0 && (
          <SheetNote>Nothing found. Try a large city nearby.</SheetNote>
        )}
      </>
    );
  }

  return (
    <Sheet
      title="Time zone"
      subtitle="Blocks follow the clock of this place, in summer and winter."
    >
      <Field
        label="Search for a city"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.spaced}
      />
      {typed.trim() === '' ? (
        uniq([phoneZone, timeZone ?? phoneZone]).map(id => renderRow({ id }))
      ) : (
        <ViewStates view={zones} padded>
          {renderFound}
        </ViewStates>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spaced: { marginVertical: space.sm } });
