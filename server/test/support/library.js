import { waitFor } from './waitFor';

const waitForScan = (owner, isDone, options) =>
  waitFor(async () => {
    const { body } = await owner.get('/scan').expect(200);
    return isDone(body.state);
  }, options);

/** Resolves once every item is listed and can be played. Benchmarks time scans by it. */
export const untilIndexed = owner =>
  waitForScan(owner, state => state !== 'indexing', { everyMs: 50 });

/** Resolves once the background work on the files is done too. */
export const untilEnriched = owner =>
  waitForScan(owner, state => state === 'idle');

export async function addSource(owner, type, path) {
  const { body } = await owner.post('/sources', { type, path }).expect(201);
  await untilIndexed(owner);
  return body;
}

export async function rescan(owner) {
  await owner.post('/scan');
  await untilIndexed(owner);
}

export async function listItems(phone, kind) {
  const { body } = await phone
    .get(`/library?kind=${kind}&limit=200`)
    .expect(200);
  return body.items;
}

export async function findItem(phone, kind, title) {
  const items = await listItems(phone, kind);
  const item = items.find(candidate => candidate.title === title);
  if (!item) {
    throw new Error(`No ${kind} is called "${title}"`);
  }
  return item;
}
