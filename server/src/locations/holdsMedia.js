import { isIgnoredFolder } from '../reading/junkFiles';
import { isGone } from '../core/locationErrors';
import { joinPath } from '../core/paths';

/**
 * Whether any file passes `isMedia(path)`. A mount point whose drive is away may
 * still hold folders and stray files, but it holds no media.
 * `list(folder)` resolves to `{ files: [{ name }], folders }`.
 */
export async function holdsMedia(list, isMedia, folder = '') {
  const { files, folders } = await list(folder);
  if (files.some(({ name }) => isMedia(joinPath(folder, name)))) {
    return true;
  }
  for (const name of folders.filter(each => !isIgnoredFolder(each))) {
    const mayHold = await holdsMedia(
      list,
      isMedia,
      joinPath(folder, name),
    ).catch(error => !isGone(error));
    if (mayHold) {
      return true;
    }
  }
  return false;
}
