import path from 'node:path';

// A path inside a source has forward slashes on every system, and '' is its top.

export const joinPath = (folder, name) => (folder ? `${folder}/${name}` : name);

export const folderOf = file =>
  file.slice(0, Math.max(0, file.lastIndexOf('/')));

export const topNameOf = file => file.split('/')[0];

export const nameOf = file => file.slice(file.lastIndexOf('/') + 1);

/** Whether an absolute path on this computer is `root` or lies below it. */
export function isWithin(root, target, system = path) {
  const steps = system.relative(root, target);
  return steps.split(system.sep)[0] !== '..' && !system.isAbsolute(steps);
}
