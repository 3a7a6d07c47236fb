import { openSheet } from '../../stores/sheets';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { Txt } from '../ui/Txt';
// dev/writeLicences.js writes this file.
import licences from './licences.json';

function LicenceSheet({ name, licence, text }) {
  return (
    <Sheet title={name} subtitle={licence}>
      <Txt variant="supporting" color="textMuted" selectable>
        {text}
      </Txt>
    </Sheet>
  );
}

export function LicencesSheet() {
  return (
    <Sheet
      title="Licenses"
      subtitle="The open-source work that Porchlight is built on"
    >
      {licences.map(entry => (
        <SheetRow
          key={entry.name}
          label={entry.name}
          reason={entry.licence}
          onPress={() => openSheet(LicenceSheet, entry, { stacked: true })}
        />
      ))}
    </Sheet>
  );
}
