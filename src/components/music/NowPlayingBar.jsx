import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { openSheet } from '../../stores/sheets';
import { layout, space } from '../../theme/tokens';
import { ItemActionsSheet } from '../items/ItemActionsSheet';
import { Frosted } from '../ui/Frosted';
import { IconButton } from '../ui/IconButton';
import { borrowFocus } from '../ui/screenReaderFocus';
import { Txt } from '../ui/Txt';
import { closeNowPlaying } from './nowPlayingStore';

/** Close, the name of what the queue was started from, and the item's menu. */
export function NowPlayingBar({ item }) {
  const sourceName = useMusic(now => now.sourceName);
  const heading = useRef(null);
  useEffect(() => borrowFocus(heading.current), []);

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronDown}
        variant="frosted"
        label="Close now playing"
        onPress={closeNowPlaying}
      />
      <Frosted style={styles.source}>
        <Txt ref={heading} variant="overline" numberOfLines={1} compact>
          {sourceName ?? 'Now playing'}
        </Txt>
      </Frosted>
      <IconButton
        icon={EllipsisVertical}
        variant="frosted"
        label={`More for ${item.title}`}
        onPress={() => openSheet(ItemActionsSheet, { item, place: 'playing' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingTop: layout.headerTop,
    paddingHorizontal: layout.barEdge,
  },
  source: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
