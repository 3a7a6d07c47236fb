import { itemForm } from '../../../src/components/edit/editForm';

const LEAD = { name: 'Sam Vale, Jr.', role: 'actor', character: 'The cox' };
const WRITER = { name: 'Ed Stone', role: 'writer', character: null };

function changesFrom(typed) {
  const item = {
    kind: 'movie',
    title: 'Oars',
    year: 1994,
    people: [LEAD, WRITER],
  };
  const { initialValues, schema } = itemForm(item);
  return schema.parse({ ...initialValues, ...typed });
}

test('an emptied year is cleared', () => {
  expect(changesFrom({ year: ' ' })).toEqual({ year: null });
});

test('adding an actor keeps the characters and the rest of the crew', () => {
  expect(changesFrom({ actor: 'Sam Vale, Jr.\n\n Ines Berg ' })).toEqual({
    people: [LEAD, { name: 'Ines Berg', role: 'actor' }, WRITER],
  });
});
