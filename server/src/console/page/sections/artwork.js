import { aboutKind } from '/contract/kinds';
import { api } from '../api.js';
import { channelLogos, findChannels } from '../artwork/channelLogos.js';
import { editPictures } from '../artwork/editPictures.js';
import { factsOf, picture } from '../artwork/picture.js';
import { html, repeat, when } from '../html.js';
import { emptyState } from '../parts/states.js';
import { refresh } from '../view.js';

const TYPING_PAUSE_MS = 250;

const tile = item => html`
  <button type="button" class="tile" @click=${() => editPictures(item)}>
    ${picture(item)}
    <span class="title">${item.title}</span>
    <span class="supporting">${factsOf(item)}</span>
  </button>
`;

function groupsOf(items) {
  const kinds = [...new Set(items.map(item => item.kind))];
  return kinds.map(kind => {
    const { heading: title, shape } = aboutKind(kind);
    const ofKind = items.filter(item => item.kind === kind);
    return html`
      <section class="stack" aria-label=${title}>
        <h2>${title}</h2>
        <div class="tiles ${shape}">
          ${repeat(ofKind, item => item.id, tile)}
        </div>
      </section>
    `;
  });
}

const nothingFound = query =>
  emptyState({
    iconName: 'photos',
    title: query
      ? `Nothing is called "${query}"`
      : 'No movies, series or albums yet',
    hint: query
      ? 'Try fewer words.'
      : 'Add a folder, or search for a home video by its name.',
  });

const heading = () => ({
  lead: 'Give an item a poster, backdrop or logo of your own, or a channel a logo. No scan undoes it, and your folders stay as they are.',
});

export function openArtwork() {
  let typed = '';
  let timer;

  function onInput(event) {
    typed = event.target.value;
    clearTimeout(timer);
    timer = setTimeout(refresh, TYPING_PAUSE_MS);
  }

  async function load() {
    const query = typed.trim();
    const [items, channels] = await Promise.all([
      api.get('items', { q: query, field: 'title' }),
      findChannels(query),
    ]);
    return { query, items, channels };
  }

  const draw = ({ query, items, channels }) => html`
    <label class="field">
      <span class="label">Find by title</span>
      <input
        type="search"
        maxlength="500"
        placeholder="A movie, series, album, artist or channel"
        @input=${onInput}
      />
    </label>
    ${groupsOf(items)}
    ${when(channels.length > 0, () => channelLogos(channels))}
    ${when(items.length + channels.length === 0, () => nothingFound(query))}
  `;

  return { load, heading, draw, isStill: true };
}
