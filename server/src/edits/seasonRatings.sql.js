import sql from 'sql-template-tag';

// The owner's rating of a series or album wins over every folder's. So a season's
// or a disc's folder gives a stricter one to each of its items as their own.
// `condition` picks the folders `f` and the items `i`.

const belowRatedParent = condition => sql`
  from items parent, folder_edits f
  where ${condition} and f.edits ? 'min_age'
    and i.source_id = f.source_id and is_within(i.folder, f.folder)
    and parent.id = i.parent_id and parent.edits ? 'min_age'
    and not is_within(parent.folder, f.folder)`;

export const handDownRatings = condition => sql`
  update items i set edits = i.edits || jsonb_build_object(
    'age_rating', f.edits -> 'age_rating', 'min_age', f.edits -> 'min_age')
  ${belowRatedParent(condition)} and not i.edits ? 'min_age'
    and f.edits -> 'min_age' > parent.edits -> 'min_age'`;

export const takeBackRatings = condition => sql`
  update items i set edits = i.edits - 'age_rating' - 'min_age'
  ${belowRatedParent(condition)}
    and i.edits -> 'age_rating' = f.edits -> 'age_rating'`;
