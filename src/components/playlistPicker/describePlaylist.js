import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { formatDuration } from '../../utils/formatDuration';

/** "12 items · 48 min" */
export const sizeOf = (itemCount, durationSec) =>
  itemCount === 0
    ? 'Empty'
    : joinFacts(formatCount(itemCount, 'item'), formatDuration(durationSec));
