import { api } from '../api.js';
import { html, live, repeat, when } from '../html.js';
import { icon } from '../parts/icon.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';

/** A form's `path` field, filled by typing or by walking the server's folders. */
export function createFolderPicker(startPath = '') {
  let typedPath = startPath;
  let listing = null;

  const browse = createTask(async path => {
    const typedBefore = typedPath;
    listing = await api.get('folders', { path });
    // A slow drive's answer must not replace what was typed in the meantime.
    if (typedPath === typedBefore) {
      typedPath = listing.path ?? '';
    }
  });

  // The pressed row is about to go, so the list takes the focus from it.
  const goTo = path => async event => {
    const list = event.target.closest('.folders');
    list.focus();
    typedPath = browse.isBusy ? typedPath : path;
    await browse.run(path);
    list.scrollTop = 0;
  };

  function browseOnEnter(event) {
    if (event.key === 'Enter') {
      event.preventDefault();
      browse.run(typedPath);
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

  browse.run(startPath);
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
        aria-invalid=${Boolean(browse.error)}
        .value=${live(typedPath)}
        @input=${event => (typedPath = event.target.value)}
        @keydown=${browseOnEnter}
      />
    </label>
    ${errorText(browse.error)}
    <div
      class="folders"
      role="group"
      aria-label=${listing?.path ?? 'Home folder and drives'}
      aria-busy=${browse.isBusy}
      tabindex="-1"
    >
      ${when(listing ? listing.path : browse.error, upRow)}
      ${repeat(listing?.folders ?? [], folder => folder.path, folderRow)}
      ${when(
        listing?.folders.length === 0,
        () => html`<p class="supporting">No folders inside this one.</p>`,
      )}
    </div>
  `;
}
