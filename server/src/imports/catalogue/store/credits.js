import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { cleanLine } from '../../../reading/text';
import { idAt, idsIn } from './cells';
import { ROLE_OF_CATEGORY } from './layout';

const ROLES = uniq([...ROLE_OF_CATEGORY.values()]);

// The crew of a series is everyone who ever directed or wrote an episode of it.
const LONGEST_TELLING_CREW = 6;

/** The cell is a JSON list, but IMDb does not always escape what is in it. */
function charactersIn(cell) {
  try {
    return JSON.parse(cell ?? '[]');
  } catch {
    return cell.replace(/^\["|"\]$/g, '').split('","');
  }
}

const principalOf = ([, , personId, category, , characters]) => ({
  personId: idAt(personId),
  role: ROLE_OF_CATEGORY.get(category),
  characters: charactersIn(characters),
});

function crewIn(cell, role) {
  const ids = idsIn(cell);
  return ids.length <= LONGEST_TELLING_CREW
    ? ids.map(personId => ({ personId, role, characters: [] }))
    : [];
}

/**
 * One title's `{ personId, role, character }`, role by role in billing order, from the
 * cells of its lines in title.principals and of its line in title.crew.
 */
export function creditsOf(principals = [], [, directors, writers] = []) {
  const billed = sortBy(principals, ([, ordering]) => Number(ordering));
  const credits = [
    ...billed.map(principalOf),
    ...crewIn(directors, 'director'),
    ...crewIn(writers, 'writer'),
  ];
  // An actor has a line for each of their parts.
  const joined = Object.values(
    groupBy(credits, ({ role, personId }) => role + personId),
  ).map(same => ({
    personId: same[0].personId,
    role: same[0].role,
    character: cleanLine(
      uniq(same.flatMap(credit => credit.characters)).join(' / '),
    ),
  }));
  return sortBy(joined, credit => ROLES.indexOf(credit.role));
}
