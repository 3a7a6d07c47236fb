import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TabPage } from '../components/nav/TabPage';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchBar } from '../components/search/SearchBar';
import { SearchResults } from '../components/search/SearchResults';
import { ChipRow } from '../components/ui/ChipRow';
import { useOpenItem } from '../hooks/useOpenItem';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearch } from '../hooks/useSearch';
import { SEARCH_FIELDS } from '../lib/searchRules';
import { space } from '../theme/tokens';

export default function SearchScreen() {
  const [text, setText] = useState('');
  const [field, setField] = useState('all');
  const query = text.trim();
  const results = useSearch(query, field);
  const recent = useRecentSearches();
  const { openItem } = useOpenItem();

  function openResult(item, group) {
    Keyboard.dismiss();
    recent.remember(query);
    openItem(item, group);
  }

  const bar = (
    <SearchBar
      value={text}
      prompt={SEARCH_FIELDS.find(({ value }) => value === field).prompt}
      isBusy={results.isLoading}
      onChange={setText}
      onSubmit={() => recent.remember(query)}
    />
  );

  return (
    <TabPage bar={bar}>
      <ChipRow
        label="Look in"
        options={SEARCH_FIELDS}
        value={field}
        onChange={setField}
        style={styles.fields}
      />
      {query ? (
        <SearchResults
          view={results}
          onOpen={openResult}
          onWiden={() => setField('all')}
        />
      ) : (
        <RecentSearches
          searches={recent.searches}
          onChoose={setText}
          onClear={recent.clear}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: space.sm, marginBottom: space.lg },
});
