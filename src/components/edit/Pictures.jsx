import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { shapes } from '../media/shapes';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { FrameSheet } from './FrameSheet';

const PICTURE_HEIGHT = 106;

function picturesOf({ kind, artworkUrl, backdropUrl }) {
  if (aboutKind(kind).shape !== 'poster') {
    return [
      { name: 'picture', role: 'primary', shape: 'still', url: artworkUrl },
    ];
  }
  return [
    { name: 'poster', role: 'primary', shape: 'poster', url: artworkUrl },
    {
      name: 'backdrop',
      role: 'backdrop',
      shape: 'still',
      url: backdropUrl ?? null,
    },
  ];
}

/** A video's pictures. A tap offers frames to put in that one's place. */
export function Pictures({ item }) {
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {picturesOf(item).map(({ name, role, shape, url }) => (
          <Press
            key={role}
            label={`Change ${name}`}
            onPress={() => openSheet(FrameSheet, { item, role, shape })}
          >
            <Artwork
              item={item}
              shape={shape}
              url={url}
              width={Math.round(PICTURE_HEIGHT * shapes[shape].ratio)}
              height={PICTURE_HEIGHT}
            />
          </Press>
        ))}
      </View>
      <Txt variant="supporting" color="textHint">
        Tap a picture to choose a frame in its place. Upload your own on the
        server's console.
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
