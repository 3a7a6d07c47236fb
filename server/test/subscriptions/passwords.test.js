import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { Log } from '../../src/core/log';
import { SubscribedItemsRepository } from '../../src/subscriptions/subscribedItems.repository';
import { m3uOf } from '../live/sources';
import { subscribingHousehold } from './support/household';
import { episode, rss } from './support/rss';

const home = subscribingHousehold();

const withPassword = url =>
  `${url.replace('//', '//me:hunter2@')}?password=hunter2`;

/** The lines that the server logs during a test, at its most talkative. */
function listenToLog(t) {
  const log = home.server.app.get(Log);
  const { level } = log;
  const lines = [];
  t.mock.method(log[pino.symbols.streamSym], 'write', line => lines.push(line));
  log.level = 'trace';
  t.after(() => Object.assign(log, { level }));
  return lines;
}

for (const [type, kind, listing] of [
  ['podcast', 'podcastEpisode', url => rss(episode(1, { url }))],
  ['iptv', 'iptv', url => m3uOf([['One', url]])],
]) {
  test(`no password is logged when a ${type} source fails to play, save and answer`, async t => {
    const lines = listenToLog(t);
    const noise = withPassword(home.site.serve('/hunter2/1', 'not media'));
    const sourceUrl = withPassword(home.site.serve('/list', listing(noise)));
    const subscription = await home.subscribe(type, sourceUrl);
    const [item] = (await home.get(`/library?kind=${kind}`)).items;

    await home.owner.post(`/playback/${item.id}`).expect(422);
    t.mock.method(
      home.server.app.get(SubscribedItemsRepository),
      'save',
      () => {
        throw Object.assign(new Error('The disk is full'), { detail: noise });
      },
    );
    home.site.serve('/list', listing(`${noise}-new`));
    await home.refresh(subscription);
    home.site.serve('/list', request => request.destroy());
    await home.refresh(subscription);

    assert.match(lines.join(''), /The disk is full/);
    assert.doesNotMatch(lines.join(''), /hunter2/);
  });
}

test('a channel that was saved under its address is not shown by that name', async () => {
  const url = `${home.site.url}/live/me/hunter2/1.ts`;
  await home.subscribe('iptv', home.site.serve('/list', m3uOf([[url, url]])));
  const [channel] = (await home.get('/library?kind=iptv')).items;
  assert.equal(channel.title, 'Unnamed channel');
});

test('notes do not give away the address that a private feed has moved to', async () => {
  const moved = `${home.site.url}/moved?auth=hunter2`;
  home.site.serve(
    '/moved',
    rss(`<description>Yours is ${moved}</description>`, episode(1)),
  );
  const { item } = await home.subscribe(
    'podcast',
    home.site.serve('/feed', (request, response) =>
      response.redirect(301, moved),
    ),
  );
  const { description } = await home.get(`/items/${item.id}`);
  assert.equal(description, `Yours is ${home.site.url}/moved?auth=…`);
});
