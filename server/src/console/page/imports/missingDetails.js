import {
  describeMissingDetails,
  MISSING_DETAILS_HINT,
} from '/contract/wording/describeImport';
import { html, when } from '../html.js';
import { emblem } from '../parts/icon.js';
import { rowActions, rowCard } from '../parts/layout.js';

/** Once a scan has ended, says how many titles it left bare, and links to the ways out. */
export const missingDetailsCard = ({ scan, missingDetails }, href) =>
  when(
    scan.state !== 'indexing' && describeMissingDetails(missingDetails),
    name =>
      rowCard({
        leading: emblem('details'),
        name,
        detail: MISSING_DETAILS_HINT,
        trailing: rowActions(
          html`<a class="button outlined" href=${href}>Add details</a>`,
        ),
      }),
  );
