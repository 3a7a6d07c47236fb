import { StyleSheet, View } from 'react-native';
import { OverMedia } from '../../../theme/ThemeProvider';
import { textStyleOf } from '../../../theme/type';
import { Gradient } from '../../ui/Gradient';
import { Txt } from '../../ui/Txt';
import { fitTitle, MAX_TITLE_LINES } from './fitTitle';
import { scrimOf } from './posterColors';

/** The frame stops short of the poster's foot, so that less is cut from its sides. */
export const FRAME_HEIGHT_SHARE = 0.78;

const MARGIN_SHARE = 0.085;
const FADE_SHARE = 0.5;
const FADE_OPACITIES = [0, 0.1, 0.35, 0.66, 0.9, 1];
// The words begin in the last fifth of the fade, where it is all but solid.
const OVERLAP_SHARE = FADE_SHARE / 5;
const YEAR_FROM_WIDTH = 80;
const PROGRESS_CLEARANCE = 3;

function styleAt(fontSize, title) {
  const style = textStyleOf('posterTitle', title);
  const scale = fontSize / style.fontSize;
  return {
    fontSize,
    lineHeight: style.lineHeight * scale,
    letterSpacing: style.letterSpacing * scale,
  };
}

/**
 * Makes a poster of what lies under it, which fades into a deep shade of its own
 * colour behind the year and the title. These are part of the picture, so they grow
 * with it and not with the phone's text size.
 */
export function PosterTitle({ item, thumbhash, width, height }) {
  const { title, year } = item;
  const color = scrimOf(item, thumbhash);
  const margin = Math.round(width * MARGIN_SHARE);
  const foot = {
    minHeight: height * (1 - FRAME_HEIGHT_SHARE),
    paddingHorizontal: margin + 1,
    paddingBottom: margin + PROGRESS_CLEARANCE,
    backgroundColor: color,
  };

  return (
    <View aria-hidden style={styles.lettering}>
      <View style={[styles.fade, { height: Math.round(width * FADE_SHARE) }]}>
        <Gradient stops={FADE_OPACITIES.map(opacity => ({ color, opacity }))} />
      </View>
      <View style={[styles.foot, foot]}>
        <View style={{ marginTop: -width * OVERLAP_SHARE }}>
          <OverMedia>
            {Boolean(year) && width >= YEAR_FROM_WIDTH && (
              <Txt variant="overline" allowFontScaling={false}>
                {year}
              </Txt>
            )}
            <Txt
              variant="posterTitle"
              numberOfLines={MAX_TITLE_LINES}
              allowFontScaling={false}
              style={styleAt(fitTitle(title, width - 2 * margin), title)}
            >
              {title}
            </Txt>
          </OverMedia>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each edge overlaps by a point, or rounding could leave a light line along it.
  lettering: { position: 'absolute', left: -1, right: -1, bottom: -1 },
  fade: { marginBottom: -1 },
  foot: { justifyContent: 'flex-end' },
});
