import { useState } from 'react';
import {
  REPEAT_LABEL,
  repeatHint,
} from '../../../contract/wording/describeImport';
import { changeImport } from '../../api/imports';
import { useServices } from '../../hooks/useServices';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { IMPORTS_KEY } from './useImports';

export function RepeatPanel({ found }) {
  const { client, views } = useServices();
  const [unsaved, setUnsaved] = useState(null);

  async function save(repeatsDaily) {
    setUnsaved(repeatsDaily);
    await toastOnFailure(changeImport(client, found.id, { repeatsDaily }));
    await views.invalidate(IMPORTS_KEY);
    setUnsaved(null);
  }

  return (
    <Panel>
      <SwitchRow
        label={REPEAT_LABEL}
        hint={repeatHint(found)}
        value={unsaved ?? found.repeatsDaily}
        onChange={save}
      />
    </Panel>
  );
}
