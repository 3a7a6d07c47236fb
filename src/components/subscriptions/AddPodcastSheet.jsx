import { useState } from 'react';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { confirmDiscard } from '../ui/confirm';
import { AddByAddress } from './AddByAddress';
import { AddFromDirectory } from './AddFromDirectory';
import { AddFromOpml } from './AddFromOpml';

const WAYS = [
  { label: 'Search', Form: AddFromDirectory },
  { label: 'Address', Form: AddByAddress },
  { label: 'Import', Form: AddFromOpml },
];

export function AddPodcastSheet() {
  const [way, setWay] = useState(WAYS[0]);

  async function switchTo(other, isDirty) {
    if (other !== way && (!isDirty || (await confirmDiscard()))) {
      setWay(other);
    }
  }

  const renderWays = isDirty => (
    <ChipGroup role="tablist" aria-label="How to add it">
      {WAYS.map(each => (
        <Chip
          key={each.label}
          role="tab"
          label={each.label}
          selected={each === way}
          onPress={() => switchTo(each, isDirty)}
        />
      ))}
    </ChipGroup>
  );

  return <way.Form type="podcast" header={renderWays} />;
}
