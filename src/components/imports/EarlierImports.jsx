import { useNavigation } from '@react-navigation/native';
import {
  describeImport,
  nameImport,
} from '../../../contract/wording/describeImport';
import { keepUnitsWhole } from '../../../contract/wording/formatText';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { iconOfProduct } from './importIcons';

function ImportRow({ found }) {
  const navigation = useNavigation();
  const { label, detail, isTrouble } = describeImport(found);
  return (
    <ValueRow
      icon={iconOfProduct(found)}
      label={nameImport(found)}
      value={label}
      hint={isTrouble ? 'Open it to see why' : keepUnitsWhole(detail)}
      onPress={() => navigation.navigate('Import', { importId: found.id })}
    />
  );
}

export function EarlierImports({ imports }) {
  return (
    imports.length > 0 && (
      <Panel title="Your imports">
        {imports.map(found => (
          <ImportRow key={found.id} found={found} />
        ))}
      </Panel>
    )
  );
}
