import { IptvSegment } from '../components/iptv/IptvSegment';
import { MusicSegment } from '../components/music/MusicSegment';
import { PhotosSegment } from '../components/photos/PhotosSegment';
import { ShowSegment } from '../components/shows/ShowSegment';
import { StudioSegment } from '../components/studio/StudioSegment';

/**
 * The Library's segments, in order. Each lists one kind of item in that kind's
 * shape, unless it has a `Component`, which takes `{ segment, header }`.
 * One with an `edition` shows only on a server of that edition.
 */
export const segments = [
  { label: 'Movies', kind: 'movie', defaultSort: 'title' },
  { label: 'TV', kind: 'series', defaultSort: 'title' },
  { label: 'Music', kind: 'album', Component: MusicSegment },
  { label: 'Photos', kind: 'photo', Component: PhotosSegment },
  { label: 'Home videos', kind: 'homevideo', defaultSort: 'taken' },
  { label: 'Podcasts', kind: 'podcast', Component: ShowSegment },
  { label: 'Radio', kind: 'radio', defaultSort: 'title' },
  { label: 'YouTube', kind: 'youtube', Component: ShowSegment },
  {
    label: 'IPTV',
    kind: 'iptv',
    Component: IptvSegment,
    defaultSort: 'playlist',
    startsAsList: true,
  },
  {
    label: 'Studio',
    kind: 'rawClip',
    Component: StudioSegment,
    edition: 'studio',
  },
];
