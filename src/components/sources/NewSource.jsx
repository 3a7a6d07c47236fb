import {
  SOURCE_TYPE_NAMES,
  sourceTypesOf,
} from '../../../contract/wording/describeSource';
import { useSession } from '../../hooks/useSession';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { Txt } from '../ui/Txt';
import { ValueRow } from '../ui/ValueRow';
import { SOURCE_ICONS } from './sourceIcons';
import { useSourceActions } from './useSourceActions';

/** The props of one row for each thing that a folder may hold. */
function useTypeRows() {
  const { server } = useSession();
  const { add } = useSourceActions();
  return sourceTypesOf(server?.edition).map(type => ({
    icon: SOURCE_ICONS[type],
    label: SOURCE_TYPE_NAMES[type],
    onPress: () => add(type),
  }));
}

export function NewSourceSheet() {
  const rows = useTypeRows();
  return (
    <Sheet title="What does the folder hold?">
      {rows.map(row => (
        <SheetRow key={row.label} {...row} />
      ))}
    </Sheet>
  );
}

/** Stands in for the list while the server has no source. */
export function FirstSource() {
  const rows = useTypeRows();
  return (
    <>
      <Txt color="textMuted">
        No folders yet. Show the server where your files are, and it reads them
        where they sit.
      </Txt>
      <Panel
        title="Add a folder of"
        footer="A drive or a share works too, once it is mounted on the server's computer."
      >
        {rows.map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Panel>
    </>
  );
}
