import mapValues from 'lodash/mapValues';
import { matchItems } from '../matching/matchItems';
import { previewOf } from '../matching/preview';
import { planImport } from './planImport';
import { readLibrary } from './readLibrary';

// A large library takes hundreds of megabytes, and seconds to match. So it stays in the
// child, and the server calls these steps in their order and takes the plan in slices.

let held = null;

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
  held.ourItems.push(...items);
}

/** Gives the preview. */
export function matchLibrary() {
  const { library, ourItems } = held;
  const matched = matchItems(
    withParents(library.items, 'key', 'parentKey'),
    withParents(ourItems, 'id', 'parentId'),
  );
  held = { library, matches: matched.matches };
  return previewOf(library, matched);
}

/** Gives the length of each of the plan's lists. */
export function planLibrary(choices) {
  held = { plan: planImport(held.library, held.matches, choices) };
  return mapValues(held.plan, 'length');
}

export const sliceOfPlan = (name, start, end) =>
  held.plan[name].slice(start, end);
