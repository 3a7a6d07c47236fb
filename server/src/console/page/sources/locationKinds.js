import { LOCATION_KIND_NAMES } from '/contract/wording/describeSource';
import { redraw } from '../drawing.js';
import { html, keyed, when } from '../html.js';
import { chips } from '../parts/controls.js';
import { createFolderPicker } from './folderPicker.js';
import {
  createHostFields,
  filledIn,
  S3_FIELDS,
  WEBDAV_FIELDS,
} from './hostFields.js';

const onThisComputer = isCloud => ({
  createFields: ({ startPath }) => createFolderPicker(startPath),
  toSource: ({ path }) => ({ path, isCloud }),
});

const onAnotherHost = (kind, fields) => ({
  createFields: ({ source }) => createHostFields(kind, fields, source),
  toSource: values => ({ [kind]: filledIn(fields, values) }),
});

/**
 * Where a source's files can be. `createFields` returns the function that draws
 * a kind's fields, and `toSource` makes of their values its part of a request.
 */
const KINDS = {
  folder: onThisComputer(false),
  cloud: {
    ...onThisComputer(true),
    hint: 'For rclone mounts and other virtual drives, where online-only files look stored. They are listed by name until someone opens them.',
  },
  webdav: onAnotherHost('webdav', WEBDAV_FIELDS),
  s3: onAnotherHost('s3', S3_FIELDS),
};

/**
 * The part of a form that says where a new or moved `source` is: `{ draw(),
 * toSource(values) }`. Only Studio has more than folders to choose from.
 */
export function createLocationChooser(edition, { source, startPath } = {}) {
  let kind;
  let drawFields;

  function choose(chosen) {
    kind = chosen;
    drawFields = KINDS[kind].createFields({ source, startPath });
    redraw();
  }

  const kindChips = () =>
    chips({
      legend: 'Where it is',
      name: 'kind',
      chosen: kind,
      options: Object.keys(KINDS).map(value => ({
        value,
        label: LOCATION_KIND_NAMES[value],
      })),
      onChange: choose,
    });

  choose(source?.kind ?? 'folder');
  return {
    draw: () => html`
      ${when(edition === 'studio', kindChips)}
      ${when(KINDS[kind].hint, hint => html`<p class="supporting">${hint}</p>`)}
      ${keyed(kind, drawFields())}
    `,
    toSource: values => KINDS[kind].toSource(values),
  };
}
