import { aboutKind } from '../../contract/kinds';
import { formatCount } from '../../contract/wording/formatText';
import { fetchFavorites } from '../api/favorites';
import { ItemRow } from '../components/items/ItemRow';
import { ItemRowSkeleton } from '../components/media/ItemRowSkeleton';
import { ListPage } from '../components/nav/ListPage';
import { ViewStates } from '../components/ui/ViewStates';
import { useOpenItem } from '../hooks/useOpenItem';
import { usePagedView } from '../hooks/usePagedView';

const idOf = item => item.id;

/** Every favorite of one kind, newest first. */
export default function FavoritesOfKindScreen({ route }) {
  const { kind } = route.params;
  const { heading, shape } = aboutKind(kind);
  const view = usePagedView(`favorites:${kind}`, (client, page) =>
    fetchFavorites(client, { kind, ...page }),
  );
  const { openItem } = useOpenItem();
  const open = item => openItem(item, view.items);
  const renderItem = ({ item }) => <ItemRow item={item} onPress={open} />;

  return (
    <ListPage
      overline={view.data ? formatCount(view.total, 'favorite') : 'Favorites'}
      title={heading}
      onRefresh={view.refresh}
      header={
        <ViewStates
          view={view}
          skeleton={<ItemRowSkeleton shape={shape} count={6} />}
        />
      }
      data={view.items}
      keyExtractor={idOf}
      renderItem={renderItem}
      onEndReached={view.loadMore}
    />
  );
}
