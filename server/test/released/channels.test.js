import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sql from 'sql-template-tag';
import { slotsOf } from '../../src/channels/schedule/runs';
import { DAY_MS, HOUR_MS } from '../../src/channels/schedule/time';
import { UpkeepService } from '../../src/channels/upkeep.service';
import { withDatabase } from '../backup/support';
import { rescan } from '../support/library';
import { createPhone } from '../support/phone';
import { recorded, releasedDatabase, startUpgradedServer } from './support';

let server;
let owner;
let releasedRuns;
let boxSets;

before(async () => {
  server = await startUpgradedServer(async settings => {
    await releasedDatabase('database.sql')(settings);
    releasedRuns = await withDatabase(settings, db =>
      db.many(sql`select * from public.channel_runs order by start_ms`),
    );
  });
  owner = createPhone(server.url, recorded.phones[0]);
  await rescan(owner);
  await server.app.get(UpkeepService).lookAfterAll();
  const { body } = await owner.get('/channels').expect(200);
  boxSets = body.items.find(channel => channel.name === 'Box sets');
});
after(() => server.stop());

const runsOfBoxSets = () =>
  releasedRuns.filter(run => run.channelId === boxSets.id);

async function guideOfBoxSets({ fromMs, toMs }) {
  const [from, to] = [fromMs, toMs].map(ms => new Date(ms).toISOString());
  const path = `/channels/${boxSets.id}/guide`;
  return (await owner.get(path).query({ from, to }).expect(200)).body.slots;
}

test("a released channel keeps its week's guide when the released app renames it", async () => {
  const { id, rules, order } = boxSets;
  await owner
    .put(`/channels/${id}`, { name: 'Sets', rules, order })
    .expect(200);
  const fromMs = server.clock.now().getTime();
  const window = { fromMs, toMs: fromMs + 7 * DAY_MS };
  const slots = await guideOfBoxSets(window);
  assert.deepEqual(
    slots.map(slot => [slot.itemId, Date.parse(slot.start)]),
    slotsOf(runsOfBoxSets(), window).map(slot => [slot.itemId, slot.startMs]),
  );
});

test('a released channel goes on in order where its stored guide ends', async () => {
  const { endMs } = runsOfBoxSets().at(-1);
  server.clock.advance(3 * DAY_MS);
  const slots = await guideOfBoxSets({
    fromMs: endMs - HOUR_MS,
    toMs: endMs + HOUR_MS,
  });
  const round = runsOfBoxSets()[0].entries.map(entry => entry.itemId);
  const first = round.indexOf(slots[0].itemId);
  assert.ok(Date.parse(slots.at(-1).start) > endMs);
  assert.deepEqual(
    slots.map(slot => slot.itemId),
    slots.map((_, at) => round[(first + at) % round.length]),
  );
});
