import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import Rss from 'lucide-react-native/icons/rss';
import Settings from 'lucide-react-native/icons/settings';
import { lazy } from 'react';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import PlayerScreen from '../screens/PlayerScreen';
import WatchChannelScreen from '../screens/WatchChannelScreen';

/**
 * The screens that are pushed over the tabs, each loaded on its first visit.
 * `kind` is 'browser', 'editor' or 'viewer' (see screenKinds.js), and a
 * `menuIcon` lists the screen in the avatar's menu.
 */
export const routes = [
  {
    name: 'Detail',
    kind: 'browser',
    component: lazy(() => import('../screens/DetailScreen')),
  },
  {
    name: 'Person',
    kind: 'browser',
    component: lazy(() => import('../screens/PersonScreen')),
  },
  {
    name: 'EditItem',
    kind: 'editor',
    component: lazy(() => import('../screens/EditItemScreen')),
  },
  {
    name: 'Player',
    kind: 'viewer',
    // Not lazy: React holds a suspended screen back for 300 ms, and Play must
    // be instant.
    component: PlayerScreen,
  },
  { name: 'WatchChannel', kind: 'viewer', component: WatchChannelScreen },
  { name: 'PhotoViewer', kind: 'viewer', component: PhotoViewerScreen },
  {
    name: 'PhotoAlbum',
    kind: 'browser',
    component: lazy(() => import('../screens/PhotoAlbumScreen')),
  },
  {
    name: 'ChannelEditor',
    kind: 'editor',
    component: lazy(() => import('../screens/ChannelEditorScreen')),
  },
  {
    name: 'Playlists',
    kind: 'browser',
    menuIcon: ListMusic,
    component: lazy(() => import('../screens/PlaylistsScreen')),
  },
  {
    name: 'Playlist',
    kind: 'browser',
    component: lazy(() => import('../screens/PlaylistScreen')),
  },
  {
    name: 'ImportPlaylist',
    kind: 'browser',
    component: lazy(() => import('../screens/ImportPlaylistScreen')),
  },
  {
    name: 'Favorites',
    kind: 'browser',
    menuIcon: Heart,
    component: lazy(() => import('../screens/FavoritesScreen')),
  },
  {
    name: 'FavoritesOfKind',
    kind: 'browser',
    component: lazy(() => import('../screens/FavoritesOfKindScreen')),
  },
  {
    name: 'History',
    kind: 'browser',
    menuIcon: Clock,
    component: lazy(() => import('../screens/HistoryScreen')),
  },
  {
    name: 'Downloads',
    kind: 'browser',
    component: lazy(() => import('../screens/DownloadsScreen')),
  },
  {
    name: 'Subscriptions',
    kind: 'browser',
    menuIcon: Rss,
    component: lazy(() => import('../screens/SubscriptionsScreen')),
  },
  {
    name: 'Settings',
    kind: 'browser',
    menuIcon: Settings,
    component: lazy(() => import('../screens/SettingsScreen')),
  },
  {
    name: 'Sources',
    kind: 'browser',
    component: lazy(() => import('../screens/SourcesScreen')),
  },
];
