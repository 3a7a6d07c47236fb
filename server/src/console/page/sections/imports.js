import {
  describeMissingDetails,
  MOVING_QUESTION,
  WAYS_TO_DETAILS,
} from '/contract/wording/describeImport';
import { api } from '../api.js';
import { html, repeat, when } from '../html.js';
import { createImportCard } from '../imports/importCard.js';
import { otherWays } from '../imports/otherWays.js';
import { createImportPlaces } from '../imports/places.js';

const load = async () => ({
  imports: await api.get('imports'),
  missingDetails: await api.get('missing-details'),
});

function heading({ missingDetails }) {
  const missing = describeMissingDetails(missingDetails);
  return {
    lead: missing
      ? `${missing}. Details can come from another server, IMDb's catalogue or NFO files.`
      : `${MOVING_QUESTION} ${WAYS_TO_DETAILS.server.summary}`,
  };
}

export function openImports() {
  const places = createImportPlaces();
  const cardOf = {};

  function drawCard(found, profiles) {
    cardOf[found.id] ??= createImportCard();
    return cardOf[found.id](found, profiles);
  }

  const cards = ({ imports, profiles }) =>
    html`<ul class="stack">
      ${repeat(
        imports,
        found => found.id,
        found => drawCard(found, profiles),
      )}
    </ul>`;

  const draw = data => [
    when(data.imports.length, () => cards(data)),
    places.draw(data.imports),
    otherWays(places.askForFolder),
  ];

  return { load, heading, draw };
}
