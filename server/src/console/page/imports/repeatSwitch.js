import { REPEAT_LABEL, repeatHint } from '/contract/wording/describeImport';
import { isCatalogue } from '/contract/wording/importProducts';
import { when } from '../html.js';
import { switchRow } from '../parts/fields.js';

/** A catalogue has none, since its files do not change by themselves. */
export const repeatSwitch = (found, onChange) =>
  when(!isCatalogue(found.product), () =>
    switchRow({
      label: REPEAT_LABEL,
      hint: repeatHint(found),
      isOn: found.repeatsDaily,
      onChange,
    }),
  );
