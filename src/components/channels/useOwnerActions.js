import { useNavigation } from '@react-navigation/native';
import { openSheet } from '../../stores/sheets';
import { ChannelMenuSheet } from './ChannelMenuSheet';

/** An owner's `{ edit, openMenu }` for a channel. */
export function useOwnerActions(channel) {
  const { navigate } = useNavigation();
  const edit = () => navigate('ChannelEditor', { channelId: channel.id });
  const openMenu = () => openSheet(ChannelMenuSheet, { channel, onEdit: edit });
  return { edit, openMenu };
}
