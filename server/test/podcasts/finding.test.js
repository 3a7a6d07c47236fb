import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';
import { waitFor } from '../support/waitFor';

const home = subscribingHousehold();

const feedAt = (path, site = home.site) => site.serve(path, rss(episode(1)));
const opmlOf = (...urls) =>
  `<opml version="1.0"><body><outline text="Folder">${urls
    .map(url => `<outline text="Café" xmlUrl="${url}"/>`)
    .join('')}</outline></body></opml>`;
const importing = opml => home.owner.post('/podcasts/import', { opml });

const onceRead = () =>
  waitFor(async () => {
    const subscriptions = await home.list();
    return subscriptions.every(each => !each.isRefreshing) && subscriptions;
  });

function chooseDirectoryOf(...results) {
  const url = home.site.serve('/search', JSON.stringify({ results }));
  return home.owner.put('/podcasts/directory', { url }).expect(200);
}

test('pasted OPML subscribes to each feed that is new', async () => {
  await home.subscribe('podcast', feedAt('/a'));
  const { body } = await importing(
    opmlOf(feedAt('/a'), feedAt('/b'), 'file:///feed'),
  ).expect(200);
  assert.deepEqual(body, { added: 1, alreadyThere: 1, skipped: ['Café'] });
  assert.deepEqual(
    (await onceRead()).map(each => each.itemCount),
    [1, 1],
  );
});

test('a dead feed in an OPML file is listed with its cause', async () => {
  await importing(opmlOf(`${home.site.url}/gone`)).expect(200);
  const [{ title, error }] = await onceRead();
  assert.match(`${title}: ${error}`, /^Café: .* has nothing at that address/);
});

test('importing an old address of a podcast that is here already adds nothing', async () => {
  const { id } = await home.subscribe('podcast', feedAt('/a'));
  await importing(
    opmlOf(
      home.site.serve('/old', (request, response) =>
        response.redirect(301, '/a'),
      ),
    ),
  ).expect(200);
  assert.deepEqual(
    (await onceRead()).map(each => each.id),
    [id],
  );
});

test("OPML at an address can't name another device at home", async () => {
  await importing(
    home.site.serve(
      '/list.opml',
      opmlOf(feedAt('/a'), feedAt('/b', home.neighbour)),
    ),
  ).expect(200);
  assert.deepEqual(
    (await onceRead()).map(each => each.itemCount),
    [0, 1],
  );
  assert.deepEqual(home.neighbour.requests, []);
});

test('the console imports a file as Windows saved it', async () => {
  const response = await fetch(
    new URL('/api/podcasts/import/file', home.server.consoleUrl),
    {
      method: 'POST',
      headers: {
        ...home.server.desk.headers,
        'Content-Type': 'application/octet-stream',
      },
      body: iconv.encode(opmlOf(feedAt('/a')), 'utf-16'),
    },
  );
  assert.equal((await response.json()).added, 1);
  assert.equal((await onceRead())[0].title, 'Slack Water');
});

test('OPML that was only half copied is refused', async () => {
  const { body } = await importing(
    opmlOf(feedAt('/a')).replace(/<\/outline>.*/, ''),
  ).expect(422);
  assert.match(body.message, /cut off/);
});

test('no directory is built in', async () => {
  assert.deepEqual(await home.get('/podcasts/directory'), { url: null });
  await home.owner.get('/podcasts/directory/search?q=tide').expect(409);
});

test('an address that is no directory is refused', async () => {
  const { body } = await home.owner
    .put('/podcasts/directory', { url: home.site.serve('/', '<html></html>') })
    .expect(422);
  assert.match(body.message, /does not answer as a podcast directory/);
});

test('a search gives the podcasts that have a feed', async () => {
  await chooseDirectoryOf(
    { collectionName: 'Slack Water', feedUrl: feedAt('/a') },
    { collectionName: 'Exclusive' },
  );
  const { items } = await home.get(
    '/podcasts/directory/search?q=tide%20%26%20time',
  );
  assert.deepEqual(
    items.map(item => item.title),
    ['Slack Water'],
  );
  assert.equal(home.site.requests.at(-1).query.term, 'tide & time');
});

test('a podcast that was found can be subscribed to', async () => {
  const feedUrl = feedAt('/a');
  await chooseDirectoryOf({ feedUrl });
  await home.owner
    .post('/podcasts/directory/subscriptions', { feedUrl })
    .expect(201);
  assert.equal(
    (await home.get('/podcasts/directory/search?q=tide')).items[0].isSubscribed,
    true,
  );
});

test("a directory can't name another device at home", async () => {
  const feedUrl = feedAt('/a', home.neighbour);
  await chooseDirectoryOf({ feedUrl });
  await home.owner
    .post('/podcasts/directory/subscriptions', { feedUrl })
    .expect(422);
  assert.deepEqual(home.neighbour.requests, []);
});
