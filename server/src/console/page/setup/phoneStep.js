import { api } from '../api.js';
import { html } from '../html.js';
import { createInvitation } from '../pairing/invitation.js';

const heading = ({ devices: [phone] }) => ({
  title: phone ? "You're all set" : 'Pair your phone',
  actions: phone
    ? html`<a class="button filled" href="#folders">Finish setup</a>`
    : html`<a class="button outlined" href="#setup-backups">Back</a>`,
});

export function openPhoneStep() {
  const invitation = createInvitation();
  let hasInvited = false;

  // A phone may have paired during an earlier step, and then no other is invited.
  async function load() {
    const devices = await api.get('devices');
    if (devices.length === 0 && !hasInvited) {
      hasInvited = true;
      await invitation.start();
    }
    await invitation.check();
    return { devices };
  }

  const draw = data => invitation.draw(data, data.devices[0]?.name);
  return { load, heading, draw };
}
