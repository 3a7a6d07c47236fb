import { opmlImport } from '../../../contract/subscriptions';
import { importOpml } from '../../api/subscriptions';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { AddSheet } from './AddSheet';
import { importSummaryOf } from './describeSubscription';
import { useCloseOwnSheet } from './useCloseOwnSheet';
import { useSubscriptionActions } from './useSubscriptionActions';

export function AddFromOpml(sheetProps) {
  const { client } = useServices();
  const { announce } = useSubscriptionActions();
  const close = useCloseOwnSheet();
  const form = useForm({
    schema: opmlImport,
    initialValues: { opml: '' },
    refusalField: 'opml',
    async onSubmit(values) {
      const outcome = await importOpml(client, values);
      close();
      announce(importSummaryOf(outcome));
    },
  });

  return (
    <AddSheet {...sheetProps} form={form} label="Import podcasts">
      <Field
        label="OPML address or text"
        hint="Podcast apps export their subscriptions as OPML. To import it as a file, use the console on the server's computer."
        multiline
        {...ADDRESS_INPUT}
        {...form.field('opml')}
      />
    </AddSheet>
  );
}
