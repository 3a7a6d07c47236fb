import { api } from '../api.js';
import { redraw } from '../drawing.js';
import { html, live, repeat, when } from '../html.js';
import { icon } from '../parts/icon.js';
import { errorText } from '../parts/states.js';

/** A form's `path` field, filled by typing or by walking the server's folders. */
export function createFolderPicker(
  startPath = '',
  { withHidden = false } = {},
) {
  let typedPath;
  let listing = null;
  let error = null;
  let awaited = null;

  // A share can take long to answer, and by then another folder may be wanted.
  async function browse(path) {
    const request = api.get('folders', { path, withHidden });
    typedPath = path;
    awaited = request;
    redraw();
    const [{ value, reason }] = await Promise.allSettled([request]);
    if (request === awaited) {
      listing = value ?? listing;
      error = reason?.message;
      awaited = null;
      redraw();
    }
  }

  const goTo = path => async event => {
    // The second half of a double click would land on a row of the next folder.
    if (event.detail === 2) {
      return;
    }
    // The pressed row is about to go, so the list takes the focus from it.
    const list = event.target.closest('.folders');
    list.focus();
    await browse(path);
    list.scrollTop = 0;
  };

  function browseOnEnter(event) {
    if (event.key === 'Enter') {
      event.preventDefault();
      browse(typedPath);
    }
  }

  const upRow = () => html`
    <button type="button" @click=${goTo(listing?.parent ?? '')}>
      ${icon('up')}<span
        >${listing?.parent ? 'Up one folder' : 'Home folder and drives'}</span
      >
    </button>
  `;

  const folderRow = ({ name, path }) => html`
    <button type="button" @click=${goTo(path)}>
      ${icon('folder')}<span>${name}</span>${icon('next')}
    </button>
  `;

  browse(startPath);
  return () => html`
    <label class="field">
      <span class="label">Folder on the server</span>
      <input
        name="path"
        required
        autocomplete="off"
        autocapitalize="none"
        spellcheck="false"
        placeholder="Choose below, or type a path"
        aria-invalid=${Boolean(error)}
        .value=${live(typedPath)}
        @input=${event => (typedPath = event.target.value)}
        @keydown=${browseOnEnter}
      />
    </label>
    ${errorText(error)}
    <div
      class="folders"
      role="group"
      aria-label=${listing?.path ?? 'Home folder and drives'}
      aria-busy=${Boolean(awaited)}
      tabindex="-1"
    >
      ${when(listing ? listing.path : error, upRow)}
      ${repeat(listing?.folders ?? [], folder => folder.path, folderRow)}
      ${when(
        listing?.folders.length === 0,
        () => html`<p class="supporting">No folders inside this one.</p>`,
      )}
    </div>
  `;
}
