import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useLibraryFacets } from '../../hooks/useLibraryFacets';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FoldingPanel } from '../ui/FoldingPanel';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';
import { SwitchRow } from '../ui/SwitchRow';
import { ViewStates } from '../ui/ViewStates';

function FacetPanel({ title, options, value, onChange, startsOpen }) {
  if (options.length === 0) {
    return null;
  }
  return (
    <FoldingPanel
      title={title}
      summary={String(value ?? 'Any')}
      startsOpen={startsOpen}
    >
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option}
            label={String(option)}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </ChipGroup>
    </FoldingPanel>
  );
}

/** Narrows a Library segment. Each choice applies at once, behind the sheet. */
export function LibraryFilterSheet({ segment }) {
  const { selection, change } = useLibraryChoices(segment);
  const facets = useLibraryFacets({ kind: segment.kind });
  const { plural, isWatchable } = aboutKind(segment.kind);

  return (
    <Sheet
      title={`Filter ${plural}`}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <View style={styles.panels}>
        {isWatchable && (
          <Panel>
            <SwitchRow
              label="Unwatched only"
              value={Boolean(selection.unwatched)}
              onChange={isOn => change({ unwatched: isOn || undefined })}
            />
          </Panel>
        )}
        <ViewStates
          view={facets}
          padded
          isEmpty={({ genres, years }) => genres.length + years.length === 0}
          empty={
            <SheetNote>{`These ${plural} have no genres or years to filter by.`}</SheetNote>
          }
        >
          {({ genres, years }) => (
            <>
              <FacetPanel
                title="Year"
                options={years}
                value={selection.year}
                onChange={year => change({ year })}
              />
              <FacetPanel
                title="Genre"
                startsOpen
                options={genres}
                value={selection.genre}
                onChange={genre => change({ genre })}
              />
            </>
          )}
        </ViewStates>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.md },
});
