import { useNavigation } from '@react-navigation/native';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { useSession } from '../../hooks/useSession';
import { EmptyState } from '../ui/EmptyState';
import { TYPE_ICONS } from './typeIcons';

/** An empty Library segment, which leads the owner to adding that type. */
export function NoSubscriptions({ type }) {
  const { name, emptyTitle, promise } = ABOUT_TYPE[type];
  const navigation = useNavigation();
  const isOwner = useSession().profile?.isOwner;
  const action = {
    label: `Add a ${name}`,
    onPress: () => navigation.navigate('Subscriptions', { type }),
  };

  return (
    <EmptyState
      icon={TYPE_ICONS[type]}
      title={emptyTitle}
      hint={isOwner ? promise : 'The owner can add them in Subscriptions.'}
      action={isOwner && action}
    />
  );
}
