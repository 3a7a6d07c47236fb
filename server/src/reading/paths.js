import { nameOf } from '../core/paths';

/** In lower case, without its dot; '' where there is none. */
export function extensionOf(path) {
  const dot = path.lastIndexOf('.');
  return dot > path.lastIndexOf('/') ? path.slice(dot + 1).toLowerCase() : '';
}

/** The file's name without its extension. */
export function stemOf(path) {
  const name = nameOf(path);
  const dot = name.lastIndexOf('.');
  return dot > 0 ? name.slice(0, dot) : name;
}

/** `{ folders, stem, extension }`, spelled as on the disk. */
export const splitPath = path => ({
  folders: path.split('/').slice(0, -1),
  stem: stemOf(path),
  extension: extensionOf(path),
});
