import path from 'node:path';
import { it } from 'node:test';
import { m3uOf, onAir, recording } from '../live/sources';
import { CONVERTING } from '../streaming/support/cinema';
import { openHls } from '../streaming/support/hls';
import { subscribingHousehold } from '../subscriptions/support/household';
import { scratchFolder } from '../support/scratch';
import { onEachBuild } from './builds';
import { assertTrueColours, frameOf, hdrChart, HLG } from './chart';

onEachBuild('live TV', () => {
  const home = subscribingHousehold(() => ({ fetchTimeoutMs: 300_000 }));

  it('keeps the colours of a converted HDR channel', async () => {
    const chart = await hdrChart(HLG)(path.join(scratchFolder(), 'chart.mp4'));
    const looped = ['-stream_loop', '9', '-i', chart];
    const broadcast = await recording('channel.ts', looped, '-c copy');
    const url = home.site.serve('/sport.ts', onAir(broadcast));
    const playlist = home.site.serve('/channels', m3uOf([['Sport', url]]));
    await home.subscribe('iptv', playlist);
    const [channel] = (await home.get('/iptv/channels')).items;

    const { body } = await home.owner
      .post(`/playback/${channel.id}`, CONVERTING)
      .expect(200);

    const hls = await openHls(home.addressOf(body.url));
    await assertTrueColours(await frameOf(await hls.save()), HLG);
  });
});
