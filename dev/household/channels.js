import { channelFields } from '../../contract/channels';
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
  for (const channel of CHANNELS) {
    await app.get(ChannelsService).create(channelFields.parse(channel));
  }
}
