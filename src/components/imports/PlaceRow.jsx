import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { nameImport } from '../../../contract/wording/describeImport';
import { joinSpoken } from '../../../contract/wording/formatText';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { iconSize } from '../../theme/tokens';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';
import { iconOfProduct } from './importIcons';

/** A data folder that the server found. A tap calls `onRead(path)`, unless it can't be entered. */
export function PlaceRow({ place, onRead }) {
  const [isReading, setIsReading] = useState(false);
  const name = nameImport(place);

  async function read() {
    setIsReading(true);
    await toastOnFailure(onRead(place.path));
    setIsReading(false);
  }

  if (place.problem) {
    return <RowLayout icon={CircleAlert} label={name} hint={place.problem} />;
  }
  return (
    <Press
      feedback="row"
      label={joinSpoken(name, place.path)}
      disabled={isReading}
      onPress={read}
    >
      <RowLayout icon={iconOfProduct(place)} label={name} hint={place.path}>
        {isReading ? (
          <Dots />
        ) : (
          <Icon icon={ChevronRight} size={iconSize.small} color="textHint" />
        )}
      </RowLayout>
    </Press>
  );
}
