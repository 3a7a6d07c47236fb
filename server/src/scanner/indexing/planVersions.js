import { randomUUID } from 'node:crypto';

function totalSec(parts) {
  const lengths = [...parts.values()];
  return lengths.includes(null) ? null : lengths.reduce((a, b) => a + b);
}

/** The versions that have files outside the batch, by item. */
function versionsInUse(otherFiles) {
  const byItem = new Map();
  for (const { itemId, versionId: id, key, ...file } of otherFiles) {
    const versions = byItem.get(itemId) ?? new Map();
    const version = versions.get(id) ?? { id, itemId, key, parts: new Map() };
    version.parts.set(file.partNo, file.durationSec);
    byItem.set(itemId, versions.set(id, version));
  }
  return byItem;
}

function chooseVersion(versions, itemId, { version: fresh, earlier }) {
  const lacksThisPart = [...versions.values()].find(
    ({ key, parts }) => key === fresh.key && !parts.has(fresh.partNo),
  );
  const isOwnFree =
    earlier?.itemId === itemId && !versions.has(earlier.versionId);
  const id = isOwnFree ? earlier.versionId : randomUUID();
  return lacksThisPart ?? { id, itemId, key: fresh.key, parts: new Map() };
}

/**
 * Gives each placed reading its version, in the same order: one that lacks its
 * part, else the one that its file had, else a new one. Its row takes that
 * version's length. `otherFiles` are those items' files outside the batch.
 */
export function planVersions(placed, otherFiles) {
  const byItem = versionsInUse(otherFiles);
  return placed.map(({ reading, row }) => {
    const versions = byItem.get(row.id) ?? new Map();
    const version = chooseVersion(versions, row.id, reading);
    byItem.set(row.id, versions.set(version.id, version));

    const { label, partNo, durationSec = null } = reading.version;
    version.parts.set(partNo, durationSec);
    version.label = label;
    version.durationSec = totalSec(version.parts);
    row.durationSec = version.durationSec;
    version.hasNewContent ||=
      reading.earlier?.partialHash !== reading.partialHash;
    return version;
  });
}
