import { z } from 'zod';
import { itemEdits, sharedChanges, sharedEdits } from '../../../contract/edits';

export const SHARED_FIELDS = Object.keys(sharedEdits.shape);

const STORY_FIELDS = ['description', ...SHARED_FIELDS, 'director', 'actor'];

const FIELDS_OF_KIND = {
  movie: ['title', 'year', ...STORY_FIELDS, 'collection'],
  series: ['title', 'year', ...STORY_FIELDS],
  episode: ['title', 'season', 'episode', 'year', ...STORY_FIELDS],
  album: ['title', 'artist', 'year', 'description', ...SHARED_FIELDS],
  track: ['title', 'artist', 'discNo', 'trackNo', 'year', ...SHARED_FIELDS],
};
const OTHER_FIELDS = ['title', 'year', 'description', ...SHARED_FIELDS];

const NUMBER_FIELDS = ['year', 'season', 'episode', 'discNo', 'trackNo'];
const LIST_FIELDS = ['genres', 'moods'];
/** Fields that each hold the names of the `people` with that role. */
const ROLE_FIELDS = ['director', 'actor'];

const namesIn = text => [
  ...new Set(
    text
      .split(',')
      .map(name => name.trim())
      .filter(Boolean),
  ),
];

function textOf(item, field) {
  if (ROLE_FIELDS.includes(field)) {
    return item.people
      .filter(({ role }) => role === field)
      .map(({ name }) => name)
      .join('\n');
  }
  return LIST_FIELDS.includes(field)
    ? (item[field] ?? []).join(', ')
    : String(item[field] ?? '');
}

function valueOf(text, field) {
  if (NUMBER_FIELDS.includes(field)) {
    return text.trim() ? Number(text) : null;
  }
  return LIST_FIELDS.includes(field) ? namesIn(text) : text;
}

const textsOf = (item, fields) =>
  Object.fromEntries(fields.map(field => [field, textOf(item, field)]));

const valuesOf = (texts, fields) =>
  Object.fromEntries(
    fields.map(field => [field, valueOf(texts[field], field)]),
  );

/**
 * A person who stays in the list keeps their character. Crew that the form does
 * not show are kept too.
 */
function peopleOf(texts, known) {
  const typed = ROLE_FIELDS.flatMap(role =>
    (texts[role].match(/\S.*/g) ?? []).map(line => ({
      name: line.trim(),
      role,
    })),
  );
  return [
    ...typed.map(
      person =>
        known.find(
          ({ name, role }) => name === person.name && role === person.role,
        ) ?? person,
    ),
    ...known.filter(({ role }) => !ROLE_FIELDS.includes(role)),
  ];
}

/**
 * `{ initialValues, schema }` of an item's form. The schema gives only what was
 * changed, so that every other field still follows the files.
 */
export function itemForm(item) {
  const fields = FIELDS_OF_KIND[item.kind] ?? OTHER_FIELDS;
  const initialValues = textsOf(item, fields);

  function changesIn(texts) {
    const changed = fields.filter(
      field => texts[field] !== initialValues[field],
    );
    const isRole = field => ROLE_FIELDS.includes(field);
    return {
      ...valuesOf(
        texts,
        changed.filter(field => !isRole(field)),
      ),
      ...(changed.some(isRole) && { people: peopleOf(texts, item.people) }),
    };
  }
  return { initialValues, schema: z.preprocess(changesIn, itemEdits) };
}

/** `{ initialValues, schema }` of a folder's form. An empty field is left to the files. */
export function folderForm(edits) {
  const nullWhereEmpty = texts =>
    Object.fromEntries(
      SHARED_FIELDS.map(field => [
        field,
        texts[field].trim() ? valueOf(texts[field], field) : null,
      ]),
    );
  return {
    initialValues: textsOf(edits, SHARED_FIELDS),
    schema: z.preprocess(nullWhereEmpty, sharedChanges),
  };
}
