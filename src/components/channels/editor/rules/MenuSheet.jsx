import { openSheet } from '../../../../stores/sheets';
import { MenuRow } from '../../../ui/MenuRow';
import { Sheet } from '../../../ui/Sheet';

function MenuSheet({ title, subtitle, actions }) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      {actions.map(action => (
        <MenuRow key={action.label} {...action} />
      ))}
    </Sheet>
  );
}

/** Offers `{ title, subtitle?, actions }` over any open sheet. An action is a MenuRow's props. */
export const openMenu = props => openSheet(MenuSheet, props, { stacked: true });
