// PostgreSQL's classes for a bad value, a broken constraint and too large a row.
const isBadData = error => /^(22|23|54)...$/.test(error.code);

const UNSTORABLE = {
  problem: 'Its name, tags or NFO file hold a value that is out of range.',
  retry: 'whenChanged',
};

/** A first scan dates an item by its NFO or file. What a later one finds is new today. */
function withDates(reading, { source, startedAt }) {
  if (reading.problem) {
    return reading;
  }
  const { item, parent, file } = reading;
  if (!source.scannedAt) {
    const addedAt = item.addedAt ?? new Date(Math.max(0, file.modifiedMs));
    return { ...reading, item: { ...item, addedAt } };
  }
  return {
    ...reading,
    item: { ...item, addedAt: startedAt },
    parent: parent && { ...parent, addedAt: null },
    watchedAt: null,
  };
}

/**
 * Phase 3. Writes a batch of readings, after which its items can be played. A
 * batch that the database refuses is halved until the file to blame stands alone.
 */
export async function indexReadings(scan, readings) {
  const { source, indexer, startedAt, log } = scan;
  const dated = readings.map(reading => withDates(reading, scan));
  try {
    await indexer.index(source.id, dated, startedAt);
  } catch (err) {
    if (!isBadData(err)) {
      throw err;
    }
    if (readings.length === 1) {
      const [{ file }] = readings;
      log.warn({ err, path: file.path }, 'Could not index a file');
      await indexer.index(source.id, [{ ...UNSTORABLE, file }], startedAt);
    } else {
      const half = Math.floor(readings.length / 2);
      await indexReadings(scan, readings.slice(0, half));
      await indexReadings(scan, readings.slice(half));
    }
  }
}
