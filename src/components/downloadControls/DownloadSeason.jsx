import { joinFacts } from '../../../contract/wording/formatText';
import { DownloadAllButton } from './DownloadAllButton';
import { itemsTarget } from './targets';

/** Downloads the `group` of episodes that a series' Detail is showing. */
export function DownloadSeason({ series, group }) {
  const target = itemsTarget(
    joinFacts(series.title, group.label),
    group.episodes,
  );
  return <DownloadAllButton label="Download season" target={target} />;
}
