import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useRowColumns } from '../components/media/useRowColumns';
import { RecentSearches } from '../components/search/RecentSearches';
import { ResultLine } from '../components/search/ResultLine';
import { SearchBar } from '../components/search/SearchBar';
import { resultLinesOf, SEARCH_FIELDS } from '../components/search/searchRules';
import { SearchStates } from '../components/search/SearchStates';
import { useRecentSearches } from '../components/search/useRecentSearches';
import { useSearch } from '../components/search/useSearch';
import { TabListPage } from '../components/tabs/TabListPage';
import { ChipRow } from '../components/ui/ChipRow';
import { useOpenItem } from '../hooks/useOpenItem';
import { space } from '../theme/tokens';

export default function SearchScreen() {
  const [text, setText] = useState('');
  const [field, setField] = useState('all');
  const query = text.trim();
  const results = useSearch(query, field);
  const lines = resultLinesOf(results.data?.groups ?? [], useRowColumns());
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

  const header = (
    <>
      <ChipRow
        label="Look in"
        options={SEARCH_FIELDS}
        value={field}
        onChange={setField}
        style={styles.fields}
      />
      {query ? (
        <SearchStates view={results} onWiden={() => setField('all')} />
      ) : (
        <RecentSearches
          searches={recent.searches}
          onChoose={setText}
          onClear={recent.clear}
        />
      )}
    </>
  );

  return (
    <TabListPage
      bar={bar}
      header={header}
      data={query ? lines : []}
      keyExtractor={line => line.key}
      getItemType={line => line.type}
      renderItem={({ item: line }) => (
        <ResultLine
          line={line}
          query={results.data.query}
          onOpen={openResult}
          onUnfold={results.unfold}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  fields: { marginVertical: space.sm },
});
