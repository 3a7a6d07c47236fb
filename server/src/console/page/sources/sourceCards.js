import {
  describePlace,
  describeProblemCount,
  describeSource,
  isOnAnotherHost,
  SOURCE_TYPE_NAMES,
} from '/contract/wording/describeSource';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { html, nothing, repeat, when } from '../html.js';
import { button, destructiveButton, plainButton } from '../parts/controls.js';
import { emblem } from '../parts/icon.js';
import { row, rowActions } from '../parts/layout.js';
import { showFailure } from '../parts/toast.js';
import { showChange } from '../view.js';
import { showProblems } from './showProblems.js';
import { askForNewLocation, askToRemove } from './sourceDialogs.js';

export async function loadSources() {
  const [sources, scan] = await Promise.all([
    api.get('sources'),
    api.get('scan'),
  ]);
  return { sources, scan };
}

/** A scan that finds no change is over before it shows, so a toast says that it ran. */
export const startScan = (route, what) =>
  showChange(api.post(route), `Looking for changes in ${what}`).catch(
    showFailure,
  );

function actionsOf(server, source) {
  const { id, name } = source;
  const moveLabel = isOnAnotherHost(source) ? 'Connection' : 'Change path';
  return rowActions(
    plainButton('Scan', name, () => startScan(`sources/${id}/scan`, name)),
    plainButton(moveLabel, name, () => askForNewLocation(server, source)),
    destructiveButton('Remove', name, () => askToRemove(source)),
  );
}

const problemsButton = source =>
  button({
    label: describeProblemCount(source.problemCount),
    look: 'plain destructive',
    iconName: 'alert',
    onClick: () => showProblems(source),
  });

function sourceCard(server, source) {
  const { label, detail, isTrouble, fraction } = describeSource(source);
  const typeName = SOURCE_TYPE_NAMES[source.type];
  const progress = () =>
    html`<progress
      aria-label="Scanning ${source.name}"
      value=${fraction || nothing}
    ></progress>`;

  return html`
    <li class="card source" aria-label=${source.name}>
      ${row({
        leading: emblem(source.type),
        name: source.name,
        detail: joinFacts(
          typeName !== source.name && typeName,
          describePlace(source),
        ),
      })}
      ${when(source.scan.isIndexing, progress)}
      <div class="foot">
        <p>
          <span class="badge ${isTrouble ? 'trouble' : ''}">${label}</span>
          <span>${detail}</span>
        </p>
        ${when(source.problemCount, () => problemsButton(source))}
        ${actionsOf(server, source)}
      </div>
    </li>
  `;
}

export const sourceCards = (server, sources) =>
  html`<ul class="stack">
    ${repeat(
      sources,
      source => source.id,
      source => sourceCard(server, source),
    )}
  </ul>`;
