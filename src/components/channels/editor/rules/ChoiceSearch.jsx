import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fetchChoices } from '../../../../api/channels';
import { useServerView } from '../../../../hooks/useServerView';
import { useSettled } from '../../../../hooks/useSettled';
import { space } from '../../../../theme/tokens';
import { Field } from '../../../form/Field';
import { SheetNote } from '../../../ui/SheetNote';
import { ViewStates } from '../../../ui/ViewStates';

const TYPING_PAUSE_MS = 300;

/**
 * A search field over the choices that the server has for `query`, which is
 * `{ rule, seriesId? }`. `children(choice)` draws the row of each. A household's
 * few profiles need no search.
 */
export function ChoiceSearch({ query, placeholder, children }) {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const found = useServerView(
    `channelChoices:${JSON.stringify(query)}:${q}`,
    (client, signal) => fetchChoices(client, { ...query, q, signal }),
    { keep: false },
  );
  const whenEmpty = q
    ? 'Nothing found. Try a shorter search.'
    : 'Your library has none of these yet.';

  return (
    <>
      {query.rule !== 'profiles' && (
        <Field
          label="Search"
          placeholder={placeholder}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.spaced}
        />
      )}
      <ViewStates
        view={found}
        padded
        isEmpty={({ choices }) => choices.length === 0}
        empty={<SheetNote>{whenEmpty}</SheetNote>}
      >
        {({ choices }) => choices.map(children)}
      </ViewStates>
      {found.data?.hasMore && <SheetNote>Search to find more.</SheetNote>}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { marginVertical: space.sm } });
