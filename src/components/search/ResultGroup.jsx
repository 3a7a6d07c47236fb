import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { factsOf } from '../../lib/describeItem';
import { aboutKind } from '../../lib/itemKinds';
import { splitByMatch } from '../../lib/searchRules';
import { space } from '../../theme/tokens';
import { joinFacts } from '../../utils/formatText';
import { ItemRow } from '../media/ItemRow';
import { SectionHeading } from '../ui/SectionHeading';
import { Txt } from '../ui/Txt';

const FOLDED_COUNT = 4;

function Highlighted({ text, query, variant }) {
  return splitByMatch(text, query).map((part, index) =>
    part.isMatch ? (
      <Txt key={index} variant={variant} color="brand">
        {part.text}
      </Txt>
    ) : (
      part.text
    ),
  );
}

/** The results of one kind. Beside other groups, it starts with only its best few. */
export function ResultGroup({ kind, items, query, isAlone, onOpen }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = !isAlone && !isUnfolded && items.length > FOLDED_COUNT;
  const unfold = { label: 'Show more', onPress: () => setIsUnfolded(true) };

  return (
    <View style={styles.group}>
      <SectionHeading
        title={aboutKind(kind).heading}
        action={isFolded ? unfold : undefined}
        style={styles.heading}
      />
      {(isFolded ? items.slice(0, FOLDED_COUNT) : items).map(item => {
        const facts = factsOf(item);
        const caption = facts.includes(item.matched ?? '')
          ? facts
          : joinFacts(item.matched, facts);
        return (
          <ItemRow
            key={item.id}
            item={item}
            name={
              <Highlighted variant="itemName" text={item.title} query={query} />
            }
            caption={
              caption && (
                <Highlighted
                  variant="supporting"
                  text={caption}
                  query={query}
                />
              )
            }
            onPress={onOpen}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: space.xl },
  heading: { marginBottom: space.xs },
});
