import assert from 'node:assert/strict';
import { test } from 'node:test';
import { H264_AAC, onAir, PICTURE_AND_TONE, recording } from '../live/sources';
import { openHls } from '../streaming/support/hls';
import { waitFor } from '../support/waitFor';
import { iptvHousehold } from './iptvHousehold';

const { home, subscribe, listed } = iptvHousehold();

async function tuneIn(source) {
  await subscribe([['One', home.site.serve('/one.ts', source)]]);
  const [{ id }] = await listed();
  const { body } = await home.owner.post(`/playback/${id}`).expect(200);
  return () => openHls(home.addressOf(body.url));
}

const targetOf = ({ playlist }) =>
  Number(/TARGETDURATION:(\d+)/.exec(playlist)[1]);

for (const [what, keyframes] of [
  ['keyframes that move apart', '0,1,2,3,4,5,6,7,8'],
  ['a change of scene just after a keyframe', '0,2,4,6,8,8.8'],
]) {
  test(`a copied channel keeps its target duration through ${what}`, async () => {
    const options = `${H264_AAC} -g 20 -force_key_frames ${keyframes}`;
    const read = await tuneIn(
      onAir(await recording('one.ts', PICTURE_AND_TONE, options)),
    );
    const atFirst = targetOf(await read());
    await waitFor(async () => (await read()).segments.at(-1).startSec > 9);
    assert.deepEqual([atFirst, targetOf(await read())], [2, 2]);
  });
}

test('a converted channel needs only three segments of a second', async () => {
  const options = '-c:v mpeg2video -r 25 -c:a aac -t 5';
  const read = await tuneIn(
    onAir(await recording('short.ts', PICTURE_AND_TONE, options)),
  );
  assert.equal(targetOf(await read()), 1);
});
