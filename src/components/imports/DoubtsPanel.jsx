import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { formatNumber } from '../../../contract/wording/formatText';
import { fetchDoubtfulMatches } from '../../api/catalogue';
import { useServerView } from '../../hooks/useServerView';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';

/** Leads to the titles whose match in the catalogue is in doubt, if there are any. */
export function DoubtsPanel() {
  const navigation = useNavigation();
  const { data } = useServerView('doubtCount', (client, signal) =>
    fetchDoubtfulMatches(client, { limit: 1, signal }),
  );
  return (
    data?.total > 0 && (
      <Panel>
        <ValueRow
          icon={ListChecks}
          label="Pick matches"
          hint="These titles wait for your choice."
          value={formatNumber(data.total)}
          onPress={() => navigation.navigate('DoubtfulMatches')}
        />
      </Panel>
    )
  );
}
