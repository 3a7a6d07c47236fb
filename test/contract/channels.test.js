import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { NO_MATCHES } from '../../contract/channels';
import { titlesOf } from '../../server/test/support/seedItems';
import { onBothServers } from './servers';

onBothServers(home => {
  const plan = genre => ({
    name: genre,
    rules: { genres: [genre] },
    order: 'sequential',
  });
  const create = genre => home.owner.ask('POST /channels', plan(genre));
  const airingOf = ({ id }, query = '') =>
    home.owner.ask(`GET /channels/${id}/airing${query}`);

  let drama;
  before(async () => {
    await home.server.addItems([
      { title: 'Amber Road', genres: ['Drama'], durationSec: 3000 },
      { title: 'Blue Hour', genres: ['Drama'], durationSec: 6000 },
      { title: 'Cold Feet', genres: ['Comedy'], durationSec: 6000 },
    ]);
    drama = await create('Drama');
  });

  test('rules that match nothing are refused', async () => {
    const { status, body } = await home.owner.send(
      'POST /channels',
      plan('Western'),
    );
    assert.deepEqual([status, body.message], [422, NO_MATCHES]);
  });

  test('a channel needs a name', async () => {
    const unnamed = { ...plan('Drama'), name: '' };
    assert.equal(await home.owner.statusOf('POST /channels', unnamed), 400);
  });

  test('a preview adds up what the rules match', async () => {
    const { itemCount, durationSec } = await home.owner.ask(
      'POST /channels/preview',
      plan('Drama'),
    );
    assert.deepEqual([itemCount, durationSec], [2, 9000]);
  });

  test('the first slot of an airing is the one that is on now', async () => {
    const { now, channel } = await airingOf(drama);
    const [{ start, end }] = channel.slots;
    assert.ok(start <= now && now < end);
  });

  test('each slot starts as the one before it ends', async () => {
    const [first, second] = (await airingOf(drama)).channel.slots;
    assert.equal(second.start, first.end);
  });

  test('an airing from the end of a slot begins with the next', async () => {
    const [first, second] = (await airingOf(drama)).channel.slots;
    const { channel } = await airingOf(drama, `?from=${first.end}`);
    assert.equal(channel.slots[0].itemId, second.itemId);
  });

  test('the guide holds only the slots in its window', async () => {
    const [{ start, end, title }] = (await airingOf(drama)).channel.slots;
    const { items } = await home.owner.ask(
      `GET /channels/guide?from=${start}&to=${end}`,
    );
    assert.deepEqual(titlesOf(items[0].slots), [title]);
  });

  test('the first channel is one up from the last', async () => {
    const { up } = await airingOf(await create('Comedy'));
    assert.equal(up.id, drama.id);
  });

  test('a new name leaves the schedule as it is', async () => {
    const channel = await create('Comedy');
    const startOf = async () =>
      (await airingOf(channel)).channel.slots[0].start;
    const start = await startOf();
    await home.owner.ask(`PUT /channels/${channel.id}`, {
      ...plan('Comedy'),
      name: 'Laughs',
    });
    assert.equal(await startOf(), start);
  });

  test('a change to one rule leaves the name, the order and the other rules', async () => {
    const { id, rules } = await create('Comedy');
    const changed = await home.owner.ask(`PATCH /channels/${id}`, {
      rules: { kinds: ['movie'] },
    });
    assert.deepEqual(
      [changed.name, changed.order, changed.rules],
      ['Comedy', 'sequential', { ...rules, kinds: ['movie'] }],
    );
  });

  const saturday = { days: [6], from: '07:00', to: '11:00' };
  const previewOf = fields => home.owner.ask('POST /channels/preview', fields);

  test('a preview counts further groups, less what is left out', async () => {
    const { itemCount } = await previewOf({
      ...plan('Drama'),
      also: [{ genres: ['Comedy'] }],
      without: [{ genres: ['Drama'] }],
    });
    assert.equal(itemCount, 1);
  });

  test('a preview names the block that matches nothing', async () => {
    const empty = {
      ...saturday,
      name: 'Cowboys',
      rules: plan('Western').rules,
    };
    const { problem } = await previewOf({ ...plan('Drama'), blocks: [empty] });
    assert.equal(problem, 'No items match the rules of “Cowboys”.');
  });

  test('a preview says from whom a channel would be hidden', async () => {
    const fields = { name: 'Ben', ageLimit: 7 };
    const { id } = await home.owner.ask('POST /profiles', fields);
    assert.deepEqual((await previewOf(plan('Comedy'))).hiddenFrom, [
      { profileId: id, name: 'Ben', because: 'Cold Feet' },
    ]);
  });

  test('a number that is taken is refused', async () => {
    const taken = { ...plan('Comedy'), number: drama.number };
    const { body } = await home.owner.send('POST /channels', taken);
    assert.equal(body.message, 'Channel 1 is Drama. Choose another number.');
  });

  test('a profile that is chosen for a rule is named with the channel', async () => {
    const query = 'rule=profiles&q=rob';
    const { choices } = await home.owner.ask(`GET /channels/choices?${query}`);
    const [{ value }] = choices;
    const { id } = await home.owner.ask('POST /channels', {
      name: 'Unseen',
      rules: { unseenBy: [value] },
    });
    const { names } = await home.owner.ask(`GET /channels/${id}`);
    assert.deepEqual(names, { [value]: 'Robin' });
  });

  test('the list says that a channel is parked, and leaves out its blocks', async () => {
    const fields = { ...plan('Drama'), blocks: [saturday], isParked: true };
    const { id } = await home.owner.ask('POST /channels', fields);
    const { items } = await home.owner.ask('GET /channels');
    const { isParked, blocks } = items.find(channel => channel.id === id);
    assert.deepEqual([isParked, blocks], [true, undefined]);
  });

  test('a deleted channel is a 404', async () => {
    const { id } = await create('Comedy');
    await home.owner.ask(`DELETE /channels/${id}`);
    assert.equal(await home.owner.statusOf(`GET /channels/${id}/airing`), 404);
  });
});
