import crypto from 'node:crypto';

/** The same for as long as a version's files and a plan are, in whatever order its fields come. */
export function fingerprintOf({ id, files }, plan) {
  const revisions = files.map(file => file.revision);
  const choices = JSON.stringify(plan, Object.keys(plan).sort());
  return crypto.hash('sha1', JSON.stringify([id, revisions, choices]));
}
