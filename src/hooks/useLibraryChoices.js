import { useProfileValue } from './useProfileValue';

/** `[kind, choose]` for the Library's segment in view. */
export const useChosenSegment = () => useProfileValue('librarySegment');

/** The same for the tab within a segment. Phones already store it as "Shelf". */
export const useChosenTab = segmentKind =>
  useProfileValue(`${segmentKind}Shelf`);

/**
 * How the open profile last left a Library segment. `selection` is what the
 * server is asked for: `{ kind, genre, year, unwatched }`.
 */
export function useLibraryChoices({ kind, defaultSort, startsAsList = false }) {
  const [stored, store] = useProfileValue(`library:${kind}`, {});
  const {
    sort = defaultSort,
    isList = startsAsList,
    genre,
    year,
    unwatched,
  } = stored;
  return {
    sort,
    isList,
    selection: { kind, genre, year, unwatched },
    change: changes => store({ ...stored, ...changes }),
  };
}
