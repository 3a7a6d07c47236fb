import differenceBy from 'lodash/differenceBy';
import { channelFields } from '../../contract/channels';
import { ChannelsRepository } from '../../server/src/channels/channels.repository';
import { ChannelsService } from '../../server/src/channels/channels.service';
import { saturdayCartoons } from '../../server/src/channels/suggestions.clock';
import { SourcesService } from '../../server/src/sources/sources.service';
import { BUMPERS_FOLDER } from '../samples/catalogue/homeVideos';

const channelsWith = bumpers => [
  {
    name: 'Movie night',
    logo: { symbol: 'popcorn', color: 'brick' },
    rules: { kinds: ['movie'] },
  },
  { name: 'Box sets', rules: { kinds: ['episode'] }, order: 'sequential' },
  {
    ...saturdayCartoons(),
    filler: bumpers,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  {
    name: 'Mystery hour',
    logo: { symbol: 'search', color: 'indigo' },
    rules: { genres: ['Mystery', 'Crime'] },
  },
  {
    name: 'Kitchen radio',
    logo: { symbol: 'music', color: 'teal' },
    rules: { kinds: ['track'] },
  },
  {
    name: 'Family album',
    rules: { kinds: ['homevideo'] },
    without: [bumpers],
    order: 'sequential',
  },
];

async function rulesForBumpers(app) {
  const sources = await app.get(SourcesService).list();
  const { id } = sources.find(source => source.type === 'homevideos');
  return { folders: [{ sourceId: id, path: BUMPERS_FOLDER }] };
}

export async function addChannels(app) {
  const channels = channelsWith(await rulesForBumpers(app));
  const present = await app.get(ChannelsRepository).all();
  for (const channel of differenceBy(channels, present, 'name')) {
    await app.get(ChannelsService).create(channelFields.parse(channel));
  }
}
