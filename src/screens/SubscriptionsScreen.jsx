import { useEffect } from 'react';
import { SUBSCRIPTION_TYPES } from '../../contract/subscriptions';
import { Page } from '../components/nav/Page';
import { RemovedPanel } from '../components/removed/RemovedPanel';
import { openAddSheet } from '../components/subscriptions/openAddSheet';
import { TYPE_ICONS } from '../components/subscriptions/typeIcons';
import { TypePanel } from '../components/subscriptions/TypePanel';
import { useSubscriptions } from '../components/subscriptions/useSubscriptions';
import { Skeleton } from '../components/ui/Skeleton';
import { ViewStates } from '../components/ui/ViewStates';
import { useSession } from '../hooks/useSession';
import { radius } from '../theme/tokens';

/** With a `type` among its params, it opens on that type's form. */
export default function SubscriptionsScreen({ route }) {
  const typeToAdd = route.params?.type;
  const { server, profile } = useSession();
  const view = useSubscriptions();

  useEffect(() => {
    if (typeToAdd) {
      openAddSheet(typeToAdd);
    }
  }, [typeToAdd]);

  return (
    <Page
      overline={server?.name}
      title="Subscriptions"
      onRefresh={view.refresh}
    >
      <ViewStates
        view={view}
        padded
        skeleton={<Skeleton height={160} radius={radius.panel} />}
      >
        {({ items }) =>
          SUBSCRIPTION_TYPES.map(type => (
            <TypePanel
              key={type}
              type={type}
              subscriptions={items.filter(each => each.type === type)}
            />
          ))
        }
      </ViewStates>
      {profile?.isOwner && (
        <RemovedPanel what="subscriptions" icons={TYPE_ICONS} />
      )}
    </Page>
  );
}
