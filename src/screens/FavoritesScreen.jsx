import Heart from 'lucide-react-native/icons/heart';
import { aboutKind } from '../../contract/kinds';
import { fetchFavoriteGroups } from '../api/favorites';
import { Rail } from '../components/items/Rail';
import { RailSkeleton } from '../components/media/RailSkeleton';
import { Page } from '../components/nav/Page';
import { EmptyState } from '../components/ui/EmptyState';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';
import { useSession } from '../hooks/useSession';

export default function FavoritesScreen({ navigation }) {
  const { profile } = useSession();
  const view = useServerView('favorites', (client, signal) =>
    fetchFavoriteGroups(client, { signal }),
  );

  const renderGroup = ({ kind, total, items }) => (
    <Rail
      key={kind}
      title={aboutKind(kind).heading}
      items={items}
      action={
        total > items.length && {
          label: `See all ${total}`,
          onPress: () => navigation.navigate('FavoritesOfKind', { kind }),
        }
      }
    />
  );

  return (
    <Page
      overline={profile?.name}
      title="Favorites"
      bleed
      wide
      onRefresh={view.refresh}
    >
      <ViewStates
        view={view}
        skeleton={<RailSkeleton shape="poster" />}
        isEmpty={({ groups }) => groups.length === 0}
        empty={
          <EmptyState
            icon={Heart}
            title="No favorites yet"
            hint="Tap the heart on anything to keep it here."
          />
        }
      >
        {({ groups }) => groups.map(renderGroup)}
      </ViewStates>
    </Page>
  );
}
