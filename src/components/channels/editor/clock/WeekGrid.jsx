import { StyleSheet, View } from 'react-native';
import { MINUTES_A_DAY } from '../../../../../contract/channelBlocks';
import { useTextScale } from '../../../../hooks/useTextScale';
import { useTheme } from '../../../../theme/ThemeProvider';
import { space } from '../../../../theme/tokens';
import { Txt } from '../../../ui/Txt';
import { BlockFill, lookOfBlock, lookOfRest } from './BlockFill';
import { formatHour } from './blockTimes';
import { shortNameOfDay } from './describeClock';
import { weekRowsOf } from './weekRows';

const RULER_HOURS = [0, 6, 12, 18];
const DAY_NAME_WIDTH = 34;

const shareOfDay = minutes => `${(100 * minutes) / MINUTES_A_DAY}%`;

const Caption = props => (
  <Txt
    variant="caption"
    color="textMuted"
    compact
    numberOfLines={1}
    {...props}
  />
);

/** A channel's week as a picture, with a bar for each day. A screen reader speaks `summary`. */
export function WeekGrid({ channel, summary }) {
  const { colors } = useTheme();
  const nameWidth = DAY_NAME_WIDTH * useTextScale('compact');

  return (
    <View accessible role="img" aria-label={summary} style={styles.week}>
      <View style={[styles.line, { marginLeft: nameWidth }]}>
        {RULER_HOURS.map(hour => (
          <View
            key={hour}
            style={[styles.tick, { borderColor: colors.fieldEdge }]}
          >
            <Caption>{formatHour(hour)}</Caption>
          </View>
        ))}
      </View>
      {weekRowsOf(channel.blocks).map((pieces, at) => (
        <View key={at} style={styles.line}>
          <Caption style={{ width: nameWidth }}>
            {shortNameOfDay(at + 1)}
          </Caption>
          <BlockFill look={lookOfRest(channel)} style={styles.day}>
            {pieces.map(({ block, fromMin, toMin }, place) => (
              <BlockFill
                key={place}
                look={lookOfBlock(block, channel.blocks)}
                style={[
                  styles.piece,
                  {
                    left: shareOfDay(fromMin),
                    width: shareOfDay(toMin - fromMin),
                  },
                ]}
              />
            ))}
          </BlockFill>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center' },
  tick: { flex: 1, paddingLeft: space.xxs, borderLeftWidth: 1 },
  day: { flex: 1, height: 16, borderRadius: space.xxs },
  piece: { position: 'absolute', top: 0, bottom: 0, minWidth: space.hair },
});
