import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../../contract/kinds';
import { joinFacts, joinSpoken } from '../../../../contract/wording/formatText';
import { OverMedia, useTheme } from '../../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../../theme/themes';
import { iconSize, opacity, radius, space } from '../../../theme/tokens';
import { Artwork } from '../../media/Artwork';
import { Disc } from '../../ui/Disc';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Txt } from '../../ui/Txt';
import { canBeTicked, isTicked, ratingOf, remarkOn } from './pickRules';

function TickMark({ isOn }) {
  const { colors } = useTheme();
  return (
    <Disc
      size={28}
      fill={isOn ? colors.brand : MEDIA_SCRIM}
      style={[styles.mark, { borderColor: colors.textMain }]}
    >
      {isOn && (
        <Icon
          icon={Check}
          color="onBrand"
          size={iconSize.small}
          strokeWidth={3}
        />
      )}
    </Disc>
  );
}

/** A movie's or series' poster, which is ticked if a profile with these `limits` sees it. */
export function PickTile({ title, limits, width, onToggle }) {
  const { colors } = useTheme();
  const isOn = isTicked(title, limits);
  const rating = ratingOf(title);
  const remark = remarkOn(title, limits);
  const kindName = aboutKind(title.kind).name;

  return (
    <Press
      role="checkbox"
      label={joinSpoken(title.title, kindName, title.year, rating, remark)}
      aria-checked={isOn}
      aria-disabled={!canBeTicked(title, limits)}
      onPress={() => canBeTicked(title, limits) && onToggle(title)}
      style={{ width }}
    >
      <View style={[styles.well, { backgroundColor: colors.sunken }]}>
        <Artwork item={title} width={width} style={!isOn && styles.faded} />
      </View>
      <OverMedia>
        <TickMark isOn={isOn} />
      </OverMedia>
      <View style={styles.words}>
        <Txt variant="tileName" numberOfLines={2}>
          {title.title}
        </Txt>
        <Txt variant="caption" color="textMuted">
          {joinFacts(rating, title.kind === 'series' ? 'Series' : title.year)}
        </Txt>
        {remark && (
          <Txt variant="caption" color="brand">
            {remark}
          </Txt>
        )}
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: radius.tile },
  faded: { opacity: opacity.pressed },
  mark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderWidth: 2,
  },
  words: { gap: space.hair, paddingTop: space.sm },
});
