import sql, { raw } from 'sql-template-tag';

// A change that stays below the first of these is left to autovacuum.
const MILESTONE_ROW_COUNTS = [500, 2000, 8000, 32_000, 128_000];

/**
 * Brings PostgreSQL's statistics of `tables` up to date, if `rowCount` changed rows
 * are enough to mislead it. Autovacuum would come a minute or more too late.
 *
 * Long work can call this after every batch, with its totals after and before that
 * batch. The tables are then analyzed each time the total passes a milestone.
 */
export async function analyzeAfter(db, tables, rowCount, earlierRowCount = 0) {
  const isDue = MILESTONE_ROW_COUNTS.some(
    milestone => earlierRowCount < milestone && milestone <= rowCount,
  );
  if (isDue) {
    // Somebody is waiting, so this samples a tenth of the usual number of rows.
    await db.run(sql`
      set local default_statistics_target = 10;
      analyze ${raw(tables.join(', '))}`);
  }
}
