import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { m3uOf, onAir, programme, xmltvOf } from '../live/sources';
import { subscribingHousehold } from '../subscriptions/support/household';
import { waitFor } from '../support/waitFor';

const home = subscribingHousehold(() => ({
  fetchTimeoutMs: 300_000,
  guideWaitMs: 0,
}));

const publish = (path = '/get.php') =>
  home.site.serve(path, m3uOf([['One', '1.ts', 'tvg-id="one.test"']]));
const titlesOn = async () =>
  (await home.get('/iptv/channels')).items.map(({ slots }) =>
    slots.map(slot => slot.title),
  );

/** Subscribes with a guide that stops just short of its end, until `finish()`. */
async function subscribeWithSlowGuide(path) {
  const whole = xmltvOf(programme('one.test', 'News', -10, 60));
  const guide = onAir(whole.replace('</tv>', ' '.repeat(20_000)));
  const { body } = await home.owner
    .post('/subscriptions', {
      type: 'iptv',
      sourceUrl: publish(path),
      guideUrl: home.site.serve('/guide', guide),
    })
    .expect(201);
  const finish = () =>
    waitFor(async () => {
      guide.open.forEach(response => response.end('</tv>'));
      guide.open.clear();
      return (await home.list()).every(each => !each.isRefreshing);
    });
  return { subscription: body, finish };
}

test('the channels are listed while a slow guide is loading, and get it later', async () => {
  const { finish } = await subscribeWithSlowGuide();
  assert.deepEqual(await titlesOn(), [[]]);
  await finish();
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a guide that is still loading shows as a refresh, and not as an error', async () => {
  const { subscription, finish } = await subscribeWithSlowGuide();
  await finish();
  assert.deepEqual(
    [subscription.isRefreshing, subscription.error],
    [true, null],
  );
});

test("a playlist can be removed while its guide waits behind another's", async () => {
  const { finish } = await subscribeWithSlowGuide();
  await waitFor(
    () =>
      home.site.requests.filter(({ path }) => path === '/guide').length === 2,
  );
  const { subscription } = await subscribeWithSlowGuide('/second');
  await home.owner.delete(`/subscriptions/${subscription.id}`).expect(204);
  await finish();
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a guide that loses the database while it loads comes with the next refresh', async () => {
  const { subscription, finish } = await subscribeWithSlowGuide();
  await waitFor(() =>
    home.server.db.one(sql`
      select pg_terminate_backend(pid) from pg_stat_progress_copy
      where datname = current_database() and relid = 'iptv_programmes'::regclass`),
  );
  await finish();

  await home.refresh(subscription);
  await finish();

  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a playlist that is added again with a new password stays one, and uses it', async () => {
  await home.subscribe(
    'iptv',
    `${publish()}?username=me&password=old&type=m3u`,
  );
  await home.refresh(
    await home.subscribe(
      'iptv',
      `${publish()}?type=m3u&username=me&password=new`,
    ),
  );
  assert.equal((await home.list()).length, 1);
  assert.equal(home.site.requests.at(-1).query.password, 'new');
});
