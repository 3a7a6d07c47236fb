import { id as idRule } from '../../contract/fields';

const ID_FIELDS = ['id', 'itemId'];

/** Every id that may be an item's, at any depth of one of the server's answers. */
export function idsIn(answer) {
  const found = new Set();
  JSON.stringify(answer, (field, value) => {
    if (ID_FIELDS.includes(field)) {
      found.add(value);
    }
    return value;
  });
  return [...found].filter(value => idRule.safeParse(value).success);
}

export const namesAnyOf = (answer, itemIds) =>
  idsIn(answer).some(id => itemIds.has(id));
