import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { View } from 'react-native';
import {
  describeAccount,
  LEFT_OUT,
  NEW_PROFILE,
} from '../../../contract/wording/describeImport';
import { describeAgeLimit } from '../../../contract/wording/describeLimits';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { NewProfileSheet } from './NewProfileSheet';

// A longer name would squeeze the words beside it on a small phone.
const isLong = name => name.length > 12;

function useOptions(account) {
  const { profiles, server } = useSession();
  return [
    ...profiles.map(({ id, name }) => ({ value: id, label: name })),
    !server.isTied && { value: NEW_PROFILE, label: 'New profile' },
    {
      value: LEFT_OUT,
      label: 'Left out',
      reason: account.profileId && 'What it brought earlier stays.',
    },
  ].filter(Boolean);
}

function AccountRows({ choice: { account, goesTo, fields }, onChange }) {
  const options = useOptions(account);
  const chosen = options.find(({ value }) => value === goesTo);
  const destination = chosen?.label ?? 'Another profile';

  const chooseProfile = () =>
    openSheet(ChoiceSheet, {
      title: `Choose a profile for ${account.name}`,
      subtitle: describeAccount(account),
      options,
      value: goesTo,
      onChoose: value => onChange({ goesTo: value, fields }),
    });
  const editNewProfile = () =>
    openSheet(NewProfileSheet, {
      fields,
      onDone: edited => onChange({ goesTo, fields: edited }),
    });

  return (
    <View>
      <ValueRow
        label={account.name}
        hint={describeAccount(account)}
        value={destination}
        stacked={isLong(destination)}
        onPress={chooseProfile}
      />
      {goesTo === NEW_PROFILE && (
        <ValueRow
          icon={CornerDownRight}
          label={`Named ${fields.name}`}
          value={describeAgeLimit(fields.ageLimit)}
          stacked={isLong(fields.name)}
          onPress={editNewProfile}
        />
      )}
    </View>
  );
}

/** Where each account's history goes. It calls `onChange(accountId, { goesTo, fields })`. */
export function AccountsPanel({ choices, onChange }) {
  return (
    <Panel title="Accounts and their profiles">
      {choices.map(choice => (
        <AccountRows
          key={choice.account.id}
          choice={choice}
          onChange={change => onChange(choice.account.id, change)}
        />
      ))}
    </Panel>
  );
}
