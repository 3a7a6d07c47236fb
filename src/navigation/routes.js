import ChannelEditorScreen from '../screens/ChannelEditorScreen';
import DetailScreen from '../screens/DetailScreen';
import DoubtfulMatchesScreen from '../screens/DoubtfulMatchesScreen';
import DownloadsScreen from '../screens/DownloadsScreen';
import EditItemScreen from '../screens/EditItemScreen';
import FavoritesOfKindScreen from '../screens/FavoritesOfKindScreen';
import FavoritesScreen from '../screens/FavoritesScreen';
import HistoryScreen from '../screens/HistoryScreen';
import ImportPlaylistScreen from '../screens/ImportPlaylistScreen';
import ImportScreen from '../screens/ImportScreen';
import MovingInScreen from '../screens/MovingInScreen';
import MatchScreen from '../screens/MatchScreen';
import PersonScreen from '../screens/PersonScreen';
import PhotoAlbumScreen from '../screens/PhotoAlbumScreen';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import PlayerScreen from '../screens/PlayerScreen';
import PlaylistScreen from '../screens/PlaylistScreen';
import PlaylistsScreen from '../screens/PlaylistsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SourcesScreen from '../screens/SourcesScreen';
import SubscriptionsScreen from '../screens/SubscriptionsScreen';
import WatchChannelScreen from '../screens/WatchChannelScreen';

/**
 * The screens that are pushed over the tabs.
 * `kind` is 'browser', 'editor' or 'viewer' (see screenKinds.js).
 *
 * None is `lazy`: React would hold it back for 300 ms, and Metro already loads
 * a screen's parts only when they are first drawn.
 */
export const routes = [
  { name: 'Detail', kind: 'browser', component: DetailScreen },
  { name: 'Person', kind: 'browser', component: PersonScreen },
  { name: 'EditItem', kind: 'editor', component: EditItemScreen },
  { name: 'Match', kind: 'editor', component: MatchScreen },
  {
    name: 'DoubtfulMatches',
    kind: 'browser',
    component: DoubtfulMatchesScreen,
  },
  { name: 'Player', kind: 'viewer', component: PlayerScreen },
  { name: 'WatchChannel', kind: 'viewer', component: WatchChannelScreen },
  { name: 'PhotoViewer', kind: 'viewer', component: PhotoViewerScreen },
  { name: 'PhotoAlbum', kind: 'browser', component: PhotoAlbumScreen },
  { name: 'ChannelEditor', kind: 'editor', component: ChannelEditorScreen },
  { name: 'Playlists', kind: 'browser', component: PlaylistsScreen },
  { name: 'Playlist', kind: 'browser', component: PlaylistScreen },
  { name: 'ImportPlaylist', kind: 'browser', component: ImportPlaylistScreen },
  { name: 'Favorites', kind: 'browser', component: FavoritesScreen },
  {
    name: 'FavoritesOfKind',
    kind: 'browser',
    component: FavoritesOfKindScreen,
  },
  { name: 'History', kind: 'browser', component: HistoryScreen },
  { name: 'Downloads', kind: 'browser', component: DownloadsScreen },
  { name: 'Subscriptions', kind: 'browser', component: SubscriptionsScreen },
  { name: 'Settings', kind: 'browser', component: SettingsScreen },
  { name: 'Sources', kind: 'browser', component: SourcesScreen },
  { name: 'MovingIn', kind: 'browser', component: MovingInScreen },
  { name: 'Import', kind: 'editor', component: ImportScreen },
];
