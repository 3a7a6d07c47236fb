import { useNavigation } from '@react-navigation/native';
import { openSheet } from '../../stores/sheets';
import { ChannelMenuSheet } from './ChannelMenuSheet';

/** Gives a function that opens the owner's menu for a channel. */
export function useChannelMenu(channel) {
  const { navigate } = useNavigation();
  const onEdit = () => navigate('ChannelEditor', { channelId: channel.id });
  return () => openSheet(ChannelMenuSheet, { channel, onEdit });
}
