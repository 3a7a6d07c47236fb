import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useSettled } from '../../../hooks/useSettled';
import { closeSheet } from '../../../stores/sheets';
import { layout, space } from '../../../theme/tokens';
import { Field } from '../../form/Field';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { Txt } from '../../ui/Txt';
import { keepEditing } from '../useOwnerEditing';
import { PickGrid } from './PickGrid';
import { hasPicks, toggled } from './pickRules';
import { useSeenCount } from './useSeenCount';
import { useTitles } from './useTitles';

const TYPING_PAUSE_MS = 300;

const RATED_SINCE = 'Newly rated';
const FILTERS = {
  All: {},
  [RATED_SINCE]: { only: 'ratedSince' },
  Ticked: { only: 'seen' },
  'Not ticked': { only: 'unseen' },
  Unrated: { only: 'unrated' },
  Movies: { kind: 'movie' },
  Series: { kind: 'series' },
};

const RESET_QUESTION = {
  title: 'Reset the ticks?',
  message: 'The age limit alone will decide which movies and series are shown.',
  confirmLabel: 'Reset ticks',
  destructive: true,
};

function NoTitles({ isFiltered, hasSourceLimit }) {
  if (isFiltered) {
    return (
      <EmptyState
        title="No titles match"
        hint="Try another search or filter."
      />
    );
  }
  const hint = hasSourceLimit
    ? "This profile's sources have none. Tick more of them under Sources."
    : 'They appear here once the server has found them in its folders.';
  return <EmptyState title="No movies or series" hint={hint} />;
}

/**
 * Ticks the movies and series that a profile sees. It saves nothing, and calls
 * `onChange(limits)` with the form's new limits. Open it as a `tall` sheet.
 */
export function PicksSheet({ name, profile, initialLimits, onChange }) {
  const [limits, setLimits] = useState(initialLimits);
  const [filter, setFilter] = useState('All');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const titles = useTitles(limits, { ...FILTERS[filter], q });
  const count = useSeenCount(name, limits);
  const isKeyboardOpen = useIsKeyboardOpen();
  const filters = Object.keys(FILTERS).filter(
    label => label !== RATED_SINCE || label === filter || count.warning,
  );

  function change(next) {
    keepEditing();
    setLimits(next);
    onChange(next);
  }

  async function reset() {
    if (await confirm(RESET_QUESTION)) {
      change({ ...limits, newPicks: undefined, clearsPicks: true });
      setFilter('All');
    }
  }

  const list = (
    <>
      <Field
        label="Search"
        placeholder="Title or genre"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      <ChipRow
        label="Show"
        options={filters.map(label => ({ value: label, label }))}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      <PickGrid
        titles={titles}
        limits={limits}
        onToggle={title => change(toggled(title, limits))}
        empty={
          <NoTitles
            isFiltered={filter !== 'All' || q !== ''}
            hasSourceLimit={Boolean(limits.sourceIds)}
          />
        }
      />
    </>
  );
  const footer = (
    <>
      {titles.data && (
        <Txt
          aria-live="polite"
          variant="supporting"
          color="textMuted"
          align="center"
        >
          {count.sentence}
        </Txt>
      )}
      <View style={styles.buttons}>
        {hasPicks(profile, limits) && (
          <Button variant="outlined" label="Reset" onPress={reset} />
        )}
        <Button
          label="Use these titles"
          onPress={closeSheet}
          style={styles.main}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={`Tick what ${name.trim() || 'this profile'} may watch`}
      list={list}
      // On a small phone it would leave no room for the posters above the keyboard.
      footer={!isKeyboardOpen && footer}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: layout.sheetEdge },
  filters: {
    marginVertical: space.sm,
    marginLeft: layout.sheetEdge - layout.pageEdge,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
