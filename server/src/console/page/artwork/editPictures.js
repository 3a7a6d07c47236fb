import { aboutKind } from '/contract/kinds';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { fileButton, plainButton } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { refresh } from '../view.js';
import { factsOf, picture } from './picture.js';

const PRIMARY_NAMES = {
  poster: 'Poster',
  still: 'Still',
  square: 'Cover',
  circle: 'Portrait',
};

function originOf(current) {
  if (!current) {
    return 'None yet';
  }
  return current.isChosen ? 'Your choice' : 'From the files';
}

/** Lets the owner upload each of an item's pictures, or go back to the file's. */
export function editPictures(listedItem) {
  let item = listedItem;

  function createEditor(role, name) {
    const route = `items/${item.id}/artwork/${role}`;
    const choose = createTask(async file => {
      await (file ? api.put(route, file) : api.delete(route));
      item = await api.get(`items/${item.id}`);
      await refresh();
    });
    const undoButton = () =>
      plainButton("Use the file's", name, () => choose.run(null));

    return () => html`
      <li class="role" aria-label=${name}>
        <div>${picture(item, role)}</div>
        <div>
          <h3 class="name">${name}</h3>
          <p class="supporting" role="status">
            ${originOf(item.pictures[role])}
          </p>
          <div class="actions">
            ${fileButton({
              label: 'Upload',
              about: name,
              accept: 'image/*',
              task: choose,
            })}
            ${when(item.pictures[role]?.isChosen, undoButton)}
          </div>
          ${errorText(choose.error)}
        </div>
      </li>
    `;
  }

  const editors = [
    createEditor('primary', PRIMARY_NAMES[aboutKind(item.kind).shape]),
    createEditor('backdrop', 'Backdrop'),
    createEditor('logo', 'Logo'),
  ];
  openDialog({
    title: item.title,
    message: factsOf(item),
    isWide: true,
    draw: () =>
      html`<ul class="divided">
        ${editors.map(draw => draw())}
      </ul>`,
  });
}
