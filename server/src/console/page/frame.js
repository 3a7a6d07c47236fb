import { backupReminders } from './backups/reminders.js';
import { html, keyed, nothing, when } from './html.js';
import { firstArrivalCard } from './pairing/startOver.js';
import { icon } from './parts/icon.js';
import { pageHeading } from './parts/layout.js';
import { emptyState, loading, notice } from './parts/states.js';
import { sections } from './sections/sections.js';
import { steps } from './setup/steps.js';

function sectionLinks(current) {
  const link = section => html`
    <a
      href="#${section.id}"
      aria-current=${section === current ? 'page' : nothing}
    >
      ${icon(section.icon)}<span>${section.title}</span>
    </a>
  `;
  return html`<nav class="sections" aria-label="Sections">
    ${sections.map(link)}
  </nav>`;
}

function stepLinks(current) {
  const link = (step, index) => html`
    <a href="#${step.id}" aria-current=${step === current ? 'step' : nothing}>
      <span class="number">${index + 1}</span>${step.title}
    </a>
  `;
  return html`<nav class="steps" aria-label="Setup">${steps.map(link)}</nav>`;
}

const notLoaded = (place, error) => html`
  <div role="alert">
    ${emptyState({
      iconName: 'alert',
      title: `${place.title} can't be shown`,
      hint: `${error} This page keeps trying.`,
    })}
  </div>
`;

function placeContent(place, view, data) {
  const usual = { overline: data.server.name, title: place.title };
  return html`<div class="content">
    ${pageHeading({ ...usual, ...view.heading?.(data) })} ${view.draw(data)}
  </div>`;
}

/** The whole page: the bar, and under it a `place`, which is a section or a step of the setup. */
export function frame({ place, view, data, error }) {
  const isSetup = steps.includes(place);
  const skipLink = html`<a class="button plain" href="#${sections[0].id}"
    >Leave setup</a
  >`;
  const content = () => [
    when(error, notice),
    when(data.firstArrival, () => firstArrivalCard(data)),
    backupReminders(data, place),
    keyed(view, placeContent(place, view, data)),
  ];
  const lack = () => (error ? notLoaded(place, error) : loading());

  return html`
    <header class="bar">
      <span class="logotype">Porchlight</span>
      ${isSetup ? skipLink : sectionLinks(place)}
    </header>
    <main tabindex="-1" aria-label=${place.title}>
      ${when(isSetup, () => stepLinks(place))} ${when(data, content, lack)}
    </main>
  `;
}
