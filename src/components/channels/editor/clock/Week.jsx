import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  joinFacts,
  joinSpoken,
} from '../../../../../contract/wording/formatText';
import { useTheme } from '../../../../theme/ThemeProvider';
import { iconSize, space } from '../../../../theme/tokens';
import { Icon } from '../../../ui/Icon';
import { Press } from '../../../ui/Press';
import { RowLayout } from '../../../ui/RowLayout';
import { Txt } from '../../../ui/Txt';
import { describeMix } from '../describeRules';
import { BlockFill, lookOfBlock, lookOfRest } from './BlockFill';
import { unbroken } from './blockTimes';
import { describeWhen } from './describeClock';
import { WeekGrid } from './WeekGrid';

export const REST_OPTIONS = [
  {
    value: false,
    label: 'The usual mix',
    reason: 'The channel plays round the clock.',
  },
  {
    value: true,
    label: 'Off air',
    reason: 'The channel plays only its blocks.',
  },
];

const titleOf = (block, labels) =>
  block.name || (block.isOffAir ? 'Off air' : describeMix(block, labels));

const factsOf = block =>
  joinFacts(describeWhen(block), block.isOffAir && block.name && 'Off air');

/** `pool` is what the preview says of a block, if it has answered. */
const countOf = pool =>
  pool?.itemCount > 0 && unbroken(formatCount(pool.itemCount, 'item'));

function LegendRow({ look, title, count, facts, problem, onPress }) {
  const { colors } = useTheme();
  return (
    <Press
      feedback="row"
      label={joinSpoken(title, facts, count, problem)}
      onPress={onPress}
      style={styles.row}
    >
      <BlockFill
        look={look}
        style={[styles.swatch, { borderColor: colors.divider }]}
      />
      <RowLayout
        label={
          <>
            {title}
            {count && (
              <Txt variant="supporting" color="textMuted">{` · ${count}`}</Txt>
            )}
          </>
        }
        hint={facts}
        below={
          problem && (
            <Txt variant="supporting" color="negative">
              {problem}
            </Txt>
          )
        }
        style={styles.words}
      >
        <Icon icon={ChevronRight} size={iconSize.small} color="textHint" />
      </RowLayout>
    </Press>
  );
}

/** The week's picture over its legend, whose rows open each block and the rest of the week. */
export function Week({ channel, labels, preview, onEditBlock, onEditRest }) {
  const { blocks, playsOnlyBlocks } = channel;
  const rest = REST_OPTIONS.find(({ value }) => value === playsOnlyBlocks);
  const summary = [
    'The week',
    ...blocks.map(block => `${describeWhen(block)}: ${titleOf(block, labels)}`),
    `At other times: ${rest.label}`,
  ].join('. ');

  return (
    <View style={styles.week}>
      <WeekGrid channel={channel} summary={summary} />
      <View>
        {blocks.map((block, at) => {
          const pool = preview?.blocks[at];
          const isEmpty = !block.isOffAir && pool?.itemCount === 0;
          return (
            <LegendRow
              key={at}
              look={lookOfBlock(block, blocks)}
              title={titleOf(block, labels)}
              count={!block.isOffAir && countOf(pool)}
              facts={factsOf(block)}
              problem={isEmpty && 'Nothing matches its rules.'}
              onPress={() => onEditBlock(at)}
            />
          );
        })}
        <LegendRow
          look={lookOfRest(channel)}
          title="At other times"
          facts={rest.label}
          onPress={onEditRest}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  swatch: { width: 22, height: 22, borderRadius: space.xs, borderWidth: 1 },
  words: { flex: 1, paddingHorizontal: 0, paddingVertical: space.sm },
});
