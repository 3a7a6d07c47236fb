import { choiceKeyOf } from './rules/choices';

const GONE = 'No longer there';

// The choices of these rules are their own names.
const RULES_OF_NAMES = ['genres', 'moods', 'people', 'collections'];

/**
 * Remembers what the choices in a form are called: those that the channel came
 * with, whose ids are in `names`, and each one that is picked later.
 */
export function createLabels({ names = {} } = {}) {
  const known = new Map(Object.entries(names));

  const pathOf = ({ sourceId, path }) =>
    [known.get(sourceId), path].filter(Boolean).join('/');

  return {
    of(rule, value) {
      if (RULES_OF_NAMES.includes(rule)) {
        return value;
      }
      const label = known.get(choiceKeyOf(value));
      return label || (rule === 'folders' && pathOf(value)) || GONE;
    },
    remember({ value, label }) {
      known.set(choiceKeyOf(value), label);
    },
  };
}
