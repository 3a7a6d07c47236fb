import differenceBy from 'lodash/differenceBy';
import { channelFields } from '../../contract/channels';
import { ChannelsRepository } from '../../server/src/channels/channels.repository';
import { ChannelsService } from '../../server/src/channels/channels.service';

const CHANNELS = [
  { name: 'Movie night', rules: { kinds: ['movie'] } },
  { name: 'Box sets', rules: { kinds: ['episode'] }, order: 'sequential' },
  { name: 'Saturday cartoons', rules: { genres: ['Animation'] } },
  { name: 'Mystery hour', rules: { genres: ['Mystery', 'Crime'] } },
  { name: 'Kitchen radio', rules: { kinds: ['track'] } },
  {
    name: 'Family album',
    rules: { kinds: ['homevideo'] },
    order: 'sequential',
  },
];

export async function addChannels(app) {
  const present = await app.get(ChannelsRepository).all();
  for (const channel of differenceBy(CHANNELS, present, 'name')) {
    await app.get(ChannelsService).create(channelFields.parse(channel));
  }
}
