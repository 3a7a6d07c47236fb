import { Sheet } from '../components/ui/Sheet';
import { SheetRow } from '../components/ui/SheetRow';
import { closeSheet } from './sheets';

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
