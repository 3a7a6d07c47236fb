import { closeSheet } from '../../stores/sheets';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

/** Picks one of `options` (`{ value, label, reason?, icon?, disabled? }`) and closes. */
export function ChoiceSheet({ title, subtitle, options, value, onChoose }) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      {options.map(({ value: choice, ...row }) => (
        <SheetRow
          key={String(choice)}
          {...row}
          selected={choice === value}
          onPress={() => {
            closeSheet();
            onChoose(choice);
          }}
        />
      ))}
    </Sheet>
  );
}
