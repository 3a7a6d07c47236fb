import { m3uOf } from '../live/sources';
import { subscribingHousehold } from '../subscriptions/support/household';

/** A household whose server waits for a guide to load, with its IPTV calls. */
export function iptvHousehold() {
  const home = subscribingHousehold(() => ({ guideWaitMs: 300_000 }));
  const add = (playlist, guide, guidePath = '/guide') =>
    home.owner.post('/subscriptions', {
      type: 'iptv',
      sourceUrl: home.site.serve('/list', playlist),
      guideUrl: guide && home.site.serve(guidePath, guide),
    });
  const subscribe = async (channels, ...guide) =>
    (await add(m3uOf(channels), ...guide).expect(201)).body;
  const listed = async (query = '') =>
    (await home.get(`/iptv/channels${query}`)).items;
  return { home, add, subscribe, listed };
}
