import { useState } from 'react';
import { closeSheet, openSheet } from '../../../stores/sheets';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { GroupFields } from './GroupFields';

function GroupSheet({
  title,
  subtitle,
  rules: opened,
  onChange,
  ...fieldProps
}) {
  const [rules, setRules] = useState(opened);

  function change(next) {
    setRules(next);
    onChange(next);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <GroupFields rules={rules} onChange={change} startsOpen {...fieldProps} />
    </Sheet>
  );
}

/**
 * Shows GroupFields, whose props it takes, under a `title` and a `subtitle`. Each
 * change counts at once, so nothing is lost however the sheet is closed.
 */
export const openGroupSheet = props =>
  openSheet(GroupSheet, props, { stacked: true });
