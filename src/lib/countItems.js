import { aboutKind } from '../../contract/kinds';
import { formatCount } from '../../contract/wording/formatText';

/** "8 episodes", or "12 items" for a mix. */
export function countItems(items) {
  const isOneKind = items.every(item => item.kind === items[0].kind);
  const { name, plural } = aboutKind(isOneKind ? items[0]?.kind : undefined);
  return formatCount(items.length, name, plural);
}
