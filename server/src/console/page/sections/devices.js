import { joinFacts } from '/app/utils/formatText';
import { api } from '../api.js';
import { html, repeat } from '../html.js';
import { createInvitation } from '../pairing/invitation.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { pageHeading, panel, row } from '../parts/layout.js';
import { emptyState } from '../parts/states.js';

const NO_DEVICES = {
  iconName: 'phone',
  title: 'No phones yet',
  hint: 'Pair a phone to let it play your library.',
};

function askToSignOut(device) {
  openDialog({
    title: `Sign out ${device.name}?`,
    message: 'It loses the library at once, and needs pairing again.',
    confirmLabel: 'Sign out device',
    destructive: true,
    onConfirm: () => api.delete(`devices/${device.id}`),
  });
}

const deviceRow = device => html`
  <li>
    ${row({
      leading: emblem('phone'),
      name: device.name,
      detail: joinFacts(
        device.profileName,
        `Last seen ${formatMoment(device.lastSeenAt)}`,
      ),
      trailing: button({
        label: 'Sign out',
        about: device.name,
        look: 'plain destructive',
        onClick: () => askToSignOut(device),
      }),
    })}
  </li>
`;

const deviceList = devices =>
  panel(
    'Paired devices',
    html`<ul class="divided">
      ${repeat(devices, device => device.id, deviceRow)}
    </ul>`,
  );

function open() {
  const invitation = createInvitation();
  return {
    load: async () => ({ devices: await api.get('devices') }),
    draw: data => html`
      ${pageHeading({
        overline: data.server.name,
        title: 'Devices',
        lead: 'Only the phones and tablets that you pair can see the library.',
        actions: button({
          label: 'Pair a phone',
          look: 'filled',
          iconName: 'plus',
          onClick: invitation.start,
        }),
      })}
      ${invitation.draw(data)}
      ${data.devices.length > 0
        ? deviceList(data.devices)
        : emptyState(NO_DEVICES)}
    `,
  };
}

export const devicesSection = {
  id: 'devices',
  title: 'Devices',
  icon: 'phone',
  open,
};
