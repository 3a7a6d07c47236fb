import mapValues from 'lodash/mapValues';
import { importProblem, READER_STOPPED } from '../importProblem';
import { matchItems } from '../matching/matchItems';
import { previewOf } from '../matching/preview';
import { planImport } from './planImport';
import { readLibrary } from './readLibrary';

// A large library takes hundreds of megabytes, and seconds to match. So it stays in the
// child, and the server calls these steps in their order and takes the plan in slices.

let held = null;

/** A child that has replaced a killed one holds nothing. */
function requireHeld() {
  if (!held) {
    throw importProblem(READER_STOPPED);
  }
  return held;
}

function withParents(items, idField, parentField) {
  const byId = new Map(items.map(item => [item[idField], item]));
  return items.map(item =>
    Object.assign(item, { parent: byId.get(item[parentField]) }),
  );
}

export function holdLibrary(source) {
  held = { library: readLibrary(source), ourItems: [] };
}

export function addOurItems(items) {
  requireHeld().ourItems.push(...items);
}

/** Gives the preview. */
export function matchLibrary() {
  const { library, ourItems } = requireHeld();
  const matched = matchItems(
    withParents(library.items, 'key', 'parentKey'),
    withParents(ourItems, 'id', 'parentId'),
  );
  held = { library, matches: matched.matches };
  return previewOf(library, matched);
}

/** Gives the length of each of the plan's lists. */
export function planLibrary(choices) {
  const { library, matches } = requireHeld();
  held = { plan: planImport(library, matches, choices) };
  return mapValues(held.plan, 'length');
}

export const sliceOfPlan = (name, start, end) =>
  requireHeld().plan[name].slice(start, end);
