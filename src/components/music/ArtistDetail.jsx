import { StyleSheet } from 'react-native';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { fetchArtistTracks } from '../../api/music';
import { usePlayMusic } from '../../hooks/usePlayMusic';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/tokens';
import { DetailFrame } from '../detail/DetailFrame';
import { Rail } from '../items/Rail';
import { SectionHeading } from '../ui/SectionHeading';
import { ViewError } from '../ui/ViewError';
import { ViewStates } from '../ui/ViewStates';
import { MusicHeading } from './MusicHeading';
import { MusicNotes } from './MusicNotes';
import { TrackRow } from './TrackRow';

const countOf = (list, name) =>
  list?.length > 0 && formatCount(list.length, name);

function Albums({ albums, ...railProps }) {
  return (
    albums.length > 0 && (
      <Rail items={albums} style={styles.section} {...railProps} />
    )
  );
}

/** Detail for an artist, from its loaded `view`. */
export function ArtistDetail({ view }) {
  const artist = view.data;
  const { music } = useServices();
  const { play, shuffle } = usePlayMusic();
  const tracksView = useServerView(`tracks:${artist.id}`, (client, signal) =>
    fetchArtistTracks(client, artist.id, { signal }),
  );
  const tracks = tracksView.data?.items;
  const ownAlbums = artist.children.filter(album => !album.isGuest);

  const renderTrack = ({ item, index }) => (
    <TrackRow
      track={item}
      caption={item.album}
      onPlay={() => music.play(tracks, { index, sourceName: artist.title })}
    />
  );

  return (
    <DetailFrame
      title={artist.title}
      onRefresh={() => Promise.all([view.refresh(), tracksView.refresh()])}
      header={
        <>
          <MusicHeading
            item={artist}
            facts={joinFacts(
              countOf(ownAlbums, 'album'),
              countOf(tracks, 'track'),
            )}
            onPlay={() => play(artist)}
            onShuffle={() => shuffle({ artistId: artist.id }, artist.title)}
          />
          <ViewError view={view} />
          <MusicNotes item={artist} />
          <Albums
            title="Albums"
            albums={ownAlbums}
            captionOf={album => joinFacts(album.year)}
          />
          <Albums
            title="Appears on"
            albums={artist.children.filter(album => album.isGuest)}
          />
          <ViewStates view={tracksView}>
            {() => <SectionHeading title="Tracks" style={styles.section} />}
          </ViewStates>
        </>
      }
      data={tracks}
      keyExtractor={track => track.id}
      renderItem={renderTrack}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: layout.sectionGap },
});
