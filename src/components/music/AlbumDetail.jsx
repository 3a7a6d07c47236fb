import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { layout, space } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { DetailFrame } from '../detail/DetailFrame';
import { Related } from '../detail/Related';
import { Rail } from '../items/Rail';
import { useArtistsOf } from '../items/useArtistsOf';
import { Txt } from '../ui/Txt';
import { ViewError } from '../ui/ViewError';
import { albumRowsOf } from './albumRows';
import { MusicHeading } from './MusicHeading';
import { MusicNotes } from './MusicNotes';
import { TrackRow } from './TrackRow';

const factsOf = ({ year, children }) =>
  joinFacts(
    year,
    formatCount(children.length, 'track'),
    formatDuration(children.reduce((sum, track) => sum + track.durationSec, 0)),
  );

function AlbumFooter({ album }) {
  const artists = useArtistsOf(album);
  return (
    <>
      <MusicNotes item={album} />
      {artists.length > 0 && (
        <Rail
          title={artists.length === 1 ? 'Artist' : 'Artists'}
          items={artists}
          style={styles.artists}
        />
      )}
      <Related item={album} />
    </>
  );
}

/** Detail for an album, from its loaded `view`. */
export function AlbumDetail({ view }) {
  const album = view.data;
  const { music } = useServices();
  const rows = useMemo(() => albumRowsOf(album.children), [album]);
  const play = options =>
    music.play(album.children, { ...options, sourceName: album.title });

  const renderRow = ({ item: { discNo, track, index } }) =>
    track ? (
      <TrackRow
        track={track}
        place="album"
        caption={track.artist !== album.artist && track.artist}
        onPlay={() => play({ index })}
      />
    ) : (
      <Txt
        role="heading"
        variant="overline"
        color="textHint"
        style={styles.disc}
      >
        {`Disc ${discNo}`}
      </Txt>
    );

  return (
    <DetailFrame
      title={album.title}
      onRefresh={view.refresh}
      header={
        <>
          <MusicHeading
            item={album}
            facts={factsOf(album)}
            onPlay={play}
            onShuffle={() => play({ shuffle: true })}
          />
          <ViewError view={view} />
        </>
      }
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.track ? 'track' : 'disc')}
      renderItem={renderRow}
      footer={<AlbumFooter album={album} />}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    paddingTop: space.lg,
    paddingBottom: space.xxs,
    paddingHorizontal: layout.pageEdge,
  },
  artists: { marginTop: layout.sectionGap },
});
