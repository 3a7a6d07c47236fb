import { api } from '../api.js';
import { html, repeat, when } from '../html.js';
import { fileButton, plainButton } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { refresh } from '../view.js';
import { picture } from './picture.js';

const logoOf = ({ name, logoUrl }) =>
  picture(
    { title: name, pictures: { channel: logoUrl && { url: logoUrl } } },
    'channel',
  );

/** Lets the owner upload a channel's logo, or take it away. */
function editLogo(listedChannel) {
  let channel = listedChannel;
  const route = `channels/${channel.id}/logo`;
  const choose = createTask(async file => {
    await (file ? api.put(route, file) : api.delete(route));
    const all = await api.get('channels');
    channel = all.find(({ id }) => id === channel.id) ?? channel;
    await refresh();
  });
  const removeButton = () =>
    plainButton('Remove', 'Logo', () => choose.run(null));

  openDialog({
    title: channel.name,
    message: `Channel ${channel.number}`,
    draw: () => html`
      <div class="role" role="group" aria-label="Logo">
        <div>${logoOf(channel)}</div>
        <div>
          <h3 class="name">Logo</h3>
          <p class="supporting" role="status">
            ${channel.logoUrl ? 'Your choice' : 'None yet'}
          </p>
          <div class="actions">
            ${fileButton({
              label: 'Upload',
              about: 'Logo',
              accept: 'image/*',
              task: choose,
            })}
            ${when(channel.logoUrl, removeButton)}
          </div>
          ${errorText(choose.error)}
        </div>
      </div>
    `,
  });
}

const tile = channel => html`
  <button type="button" class="tile" @click=${() => editLogo(channel)}>
    ${logoOf(channel)}
    <span class="title">${channel.name}</span>
    <span class="supporting">Channel ${channel.number}</span>
  </button>
`;

/** The channels whose name holds the `query`. */
export async function findChannels(query) {
  const all = await api.get('channels');
  return all.filter(({ name }) =>
    name.toLowerCase().includes(query.toLowerCase()),
  );
}

export const channelLogos = channels => html`
  <section class="stack" aria-label="Channels">
    <h2>Channels</h2>
    <div class="tiles">${repeat(channels, channel => channel.id, tile)}</div>
  </section>
`;
