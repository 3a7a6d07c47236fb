import { aboutKind } from '/contract/kinds';
import {
  formatEpisode,
  initialOf,
  joinFacts,
} from '/contract/wording/formatText';
import { html, keyed, when } from '../html.js';
import { withSecret } from '../secret.js';

const WIDTH_PX = 480;

/** What tells an item from others of its title: "Tides · S1 E2 · 2019". */
export const factsOf = item =>
  joinFacts(item.artist, item.seriesTitle, formatEpisode(item), item.year);

const image = ({ url }) =>
  keyed(
    url,
    html`<img
      src=${withSecret(url, { width: WIDTH_PX })}
      alt=""
      loading="lazy"
      @error=${event => (event.target.hidden = true)}
    />`,
  );

/** An item's picture in its shape, or the title's initial where there is none. */
export function picture(item, role = 'primary') {
  const shape = role === 'primary' ? aboutKind(item.kind).shape : role;
  return html`
    <span class="picture ${shape}" aria-hidden="true">
      <span>${initialOf(item.title)}</span>${when(item.pictures[role], image)}
    </span>
  `;
}
