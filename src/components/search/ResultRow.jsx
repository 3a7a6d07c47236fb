import {
  joinFacts,
  keepUnitsWhole,
} from '../../../contract/wording/formatText';
import { factsOf } from '../../lib/describeItem';
import { ItemRow } from '../items/ItemRow';
import { Txt } from '../ui/Txt';
import { splitByMatch } from './searchRules';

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

/** A result with the matching words picked out, and what matched if its title did not. */
export function ResultRow({ item, query, onOpen }) {
  const facts = factsOf(item);
  const caption = joinFacts(
    !facts.includes(item.matched) && item.matched,
    facts,
  );
  return (
    <ItemRow
      item={item}
      name={<Highlighted variant="itemName" text={item.title} query={query} />}
      caption={
        caption && (
          <Highlighted
            variant="supporting"
            text={keepUnitsWhole(caption)}
            query={query}
          />
        )
      }
      onPress={onOpen}
    />
  );
}
