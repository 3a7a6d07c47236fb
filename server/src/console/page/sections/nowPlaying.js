import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { factsOf, picture } from '../artwork/picture.js';
import { html, when } from '../html.js';
import { row } from '../parts/layout.js';
import { emptyState, errorText } from '../parts/states.js';

const NOTHING_PLAYING = {
  iconName: 'play',
  title: 'Nothing is playing',
  hint: 'When someone presses Play, it shows here.',
};

const METHODS = {
  direct: { label: 'Original', how: 'The file is sent as it is' },
  copy: { label: 'Original video', how: 'Repackaged for the device' },
  transcode: { label: 'Converted', how: 'Converted as it plays' },
};

const TOO_SLOW =
  "The server can't convert this fast enough. A lower quality will play smoothly.";

function playCard(play) {
  const { item, quality, speed } = play;
  const { label, how } = METHODS[play.method];
  const pace = speed && `${speed.toFixed(1)}× real time`;
  return html`
    <li class="card play">
      ${when(item, () => picture(item))}
      <div class="stack">
        <p class="overline">${joinFacts(play.profileName, play.deviceName)}</p>
        ${row({
          name: play.title,
          detail: item && factsOf(item),
          trailing: html`<span class="badge">${label}</span>`,
        })}
        <p>${joinFacts(how, play.method === 'transcode' && quality, pace)}</p>
        ${errorText(play.problem ?? (!play.isKeepingUp && TOO_SLOW))}
      </div>
    </li>
  `;
}

const describeEncoder = name =>
  `Video that a device can't play is converted by this computer's ${
    name === 'libx264' ? 'processor' : 'graphics hardware'
  } (${name}).`;

export const openNowPlaying = () => ({
  load: () => api.get('now-playing'),
  heading: ({ encoderName }) => ({ lead: describeEncoder(encoderName) }),
  draw: ({ plays }) =>
    plays.length > 0
      ? html`<ul class="stack">
          ${plays.map(playCard)}
        </ul>`
      : emptyState(NOTHING_PLAYING),
});
