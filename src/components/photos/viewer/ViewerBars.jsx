import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import SquarePlay from 'lucide-react-native/icons/square-play';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../contract/wording/formatText';
import { openSheet } from '../../../stores/sheets';
import { layout, space } from '../../../theme/tokens';
import { formatCameraTime, formatDay } from '../../../utils/formatDate';
import { PhotoDetailsSheet } from '../../items/PhotoDetailsSheet';
import { useItemMarks } from '../../items/useItemMarks';
import { EdgeBar } from '../../player/EdgeBar';
import { IconButton } from '../../ui/IconButton';
import { Txt } from '../../ui/Txt';

function Bar({ side, style, children }) {
  const [height, setHeight] = useState(0);
  return (
    <EdgeBar side={side} height={height} onHeight={setHeight}>
      <View style={[styles.row, style]}>{children}</View>
    </EdgeBar>
  );
}

function BarButton(props) {
  return <IconButton size={layout.controlHeight} glyphSize={24} {...props} />;
}

function FavoriteButton({ item }) {
  const { isFavorite, toggleFavorite } = useItemMarks(item);
  return (
    <BarButton
      icon={Heart}
      filled={isFavorite}
      color={isFavorite ? 'brand' : 'textMain'}
      label={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      onPress={toggleFavorite}
    />
  );
}

/** The bars over the photo at `index` of `total`. `item` is undefined until it arrives. */
export function ViewerBars({
  item,
  index,
  total,
  onPage,
  onSlideshow,
  onClose,
}) {
  return (
    <>
      <Bar side="top" style={styles.top}>
        <BarButton icon={X} label="Close" onPress={onClose} />
        <View style={styles.date}>
          {item && (
            <>
              <Txt
                role="heading"
                variant="headingSmall"
                numberOfLines={1}
                compact
              >
                {formatDay(item.takenAt)}
              </Txt>
              <Txt variant="supporting" compact>
                {formatCameraTime(item.takenAt)}
              </Txt>
            </>
          )}
        </View>
        <Txt variant="supporting" aria-live="polite" compact>
          {`${formatNumber(index + 1)} of ${formatNumber(total)}`}
        </Txt>
      </Bar>
      <Bar side="bottom" style={styles.bottom}>
        <BarButton
          icon={ChevronLeft}
          label="Previous"
          disabled={index === 0}
          onPress={() => onPage(index - 1)}
        />
        {item && (
          <>
            <FavoriteButton item={item} />
            <BarButton
              icon={SquarePlay}
              label="Start slideshow"
              disabled={total < 2}
              onPress={onSlideshow}
            />
            <BarButton
              icon={Info}
              label="Details"
              onPress={() =>
                openSheet(PhotoDetailsSheet, { item }, { overMedia: true })
              }
            />
          </>
        )}
        <BarButton
          icon={ChevronRight}
          label="Next"
          disabled={index >= total - 1}
          onPress={() => onPage(index + 1)}
        />
      </Bar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { gap: space.xs, paddingRight: space.md },
  date: { flex: 1 },
  bottom: {
    width: '100%',
    maxWidth: layout.formMaxWidth,
    alignSelf: 'center',
    justifyContent: 'space-between',
  },
});
