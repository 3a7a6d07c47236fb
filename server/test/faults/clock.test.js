import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { PHONE_TIME } from '../../../contract/progressRules';
import { TicketsService } from '../../src/access/tickets.service';
import { JobsService } from '../../src/jobs/jobs.service';
import { RefresherService } from '../../src/subscriptions/refresher.service';
import { channelServer, DAY_MS, film } from '../channels/channelServer';
import { episode, rss } from '../subscriptions/support/rss';
import { startSite } from '../support/site';
import { waitFor } from '../support/waitFor';

const home = channelServer();
let [oars, tide, kelp] = [];
beforeEach(async () => {
  // Each test begins well clear of the dates that the one before it has visited.
  moveClock(100);
  [oars, tide, kelp] = await home.seed(
    film('Oars'),
    film('Tide'),
    film('Kelp'),
  );
  await home.read('/home');
});

function moveClock(days) {
  home.server.clock.advance(days * DAY_MS);
}

async function whileOutBy(days, work) {
  moveClock(days);
  const result = await work();
  moveClock(-days);
  return result;
}

const restart = () => home.switchOffFor(0);
const confirmClock = () =>
  home.owner.get('/home').set(PHONE_TIME, home.server.clock.now().getTime());
const titlesOf = items => items.map(item => item.title);
const history = async () => (await home.read('/history')).items;

async function isOnAir({ id }) {
  const { now, slots } = await home.read(`/channels/${id}/guide`);
  return slots[0]?.start <= now && slots.at(-1).end > home.inDays(0.99);
}

describe('after the clock was 30 days ahead', () => {
  const whileAhead = work => whileOutBy(30, work);

  test('a channel is on the air', async () => {
    const channel = await home.addChannel({});
    await whileAhead(() => home.guideOf(channel));
    assert.ok(await isOnAir(channel));
  });

  test('a channel is on the air after a restart', async () => {
    const channel = await home.addChannel({});
    moveClock(30);
    await home.guideOf(channel);
    await home.switchOffFor(-30 * DAY_MS);
    assert.ok(await isOnAir(channel));
  });

  test('new progress is saved', async () => {
    await whileAhead(() => home.playTo(oars, 100));
    const { positionSec } = await home.playTo(oars, 200, home.inDays(0));
    assert.equal(positionSec, 200);
  });

  test('an old report still loses to what was watched meanwhile', async () => {
    await whileAhead(() => home.playTo(oars, 100));
    await confirmClock();
    const { positionSec } = await home.playTo(oars, 50, home.inDays(-1));
    assert.equal(positionSec, 100);
  });

  test('Continue watching is in the order of playing, after a restart too', async () => {
    await home.playTo(oars, 100);
    moveClock(30);
    await home.playTo(tide, 100);
    await home.switchOffFor(-30 * DAY_MS);
    await confirmClock();
    await home.playTo(kelp, 100);
    assert.deepEqual(titlesOf(await home.homeRow('continue')), [
      'Kelp',
      'Tide',
      'Oars',
    ]);
  });

  test('History has no entry in the future', async () => {
    await whileAhead(() => home.playTo(oars, 100));
    await confirmClock();
    const [{ playedAt }] = await history();
    assert.ok(home.inDays(-0.01) < playedAt && playedAt <= home.inDays(0));
  });

  test('a second leap, of a year, sends no entry far into the past', async () => {
    await whileAhead(async () => {
      await home.playTo(oars, 100);
      await whileOutBy(365, () => home.playTo(tide, 100));
    });
    await confirmClock();
    const isOfToday = ({ playedAt }) =>
      home.inDays(-0.01) < playedAt && playedAt <= home.inDays(0);
    assert.deepEqual((await history()).map(isOfToday), [true, true]);
  });

  test('the newest favorite comes first', async () => {
    await whileAhead(() => home.owner.put(`/favorites/${oars.id}`));
    await confirmClock();
    await home.owner.put(`/favorites/${tide.id}`);
    const { items } = await home.read('/favorites');
    assert.deepEqual(titlesOf(items), ['Tide', 'Oars']);
  });

  test('the playlist that was changed last comes first', async () => {
    await whileAhead(() => home.owner.post('/playlists', { name: 'Early' }));
    await confirmClock();
    await home.owner.post('/playlists', { name: 'Late' });
    assert.equal((await home.read('/playlists')).items[0].name, 'Late');
  });

  test('a PIN lockout from that time does not last a month', async () => {
    const phone = await home.server.addViewer({ name: 'Ada', pin: '1111' });
    const open = pin =>
      phone.post(`/profiles/${phone.profile.id}/session`, { pin });
    await whileAhead(() => Promise.all(Array(5).fill('2222').map(open)));
    await open('1111').expect(200);
  });

  test('a signed address from that time does not last a month', async () => {
    const tickets = home.server.app.get(TicketsService);
    const ticket = await whileAhead(() =>
      tickets.issue('media', home.owner, oars.id),
    );
    moveClock(2);
    assert.throws(() => tickets.read('media', ticket), /expired/);
  });

  test('subscriptions are refreshed', async t => {
    const site = await startSite();
    t.after(() => site.stop());
    const refreshDue = () => home.server.app.get(RefresherService).refreshDue();
    const sourceUrl = site.serve('/feed', rss(episode(1)));
    await home.owner
      .post('/subscriptions', { type: 'podcast', sourceUrl })
      .expect(201);
    await whileAhead(refreshDue);
    site.requests.splice(0);
    await refreshDue();
    assert.notEqual(site.requests.length, 0);
  });

  test('a job that was queued at that time runs', async () => {
    const { id } = await home.db.one(sql`
      select id from graphile_worker.add_job(
        'extendChannels', run_at => now() + interval '30 days')`);
    await restart();
    await waitFor(
      async () =>
        !(await home.db.one(
          sql`select from graphile_worker.jobs where id = ${id}`,
        )),
    );
  });

  test('hourly jobs go on', async t => {
    const jobs = home.server.app.get(JobsService);
    await whileAhead(() => jobs.keepTime());
    const add = t.mock.method(jobs, 'add');
    await jobs.keepTime();
    const names = add.mock.calls.map(call => call.arguments[0]);
    assert.ok(names.includes('extendChannels'));
  });
});

describe('a clock that is 30 days behind', () => {
  const whileBehind = work => whileOutBy(-30, work);

  test('leaves a channel on the air, then and afterwards', async () => {
    const channel = await home.addChannel({});
    const wasOnAir = await whileBehind(() => isOnAir(channel));
    assert.deepEqual([wasOnAir, await isOnAir(channel)], [true, true]);
  });

  test('lets new progress be saved', async () => {
    await home.playTo(oars, 100);
    const { positionSec } = await whileBehind(() => home.playTo(oars, 200));
    assert.equal(positionSec, 200);
  });

  test('loses no report of a phone that still goes by it', async () => {
    await home.playTo(oars, 100);
    const { body } = await home.owner.put('/progress', {
      itemId: oars.id,
      positionSec: 200,
      updatedAt: home.inDays(-30),
      ageMs: 0,
    });
    assert.equal(body.positionSec, 200);
  });
});
