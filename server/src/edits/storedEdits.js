import { UnprocessableEntityException } from '@nestjs/common';
import pick from 'lodash/pick';
import { readAgeRating } from '../reading/ageRatings';

function ratingOf(text) {
  const rating = readAgeRating(text);
  if (rating.ageRating && rating.minAge === null) {
    throw new UnprocessableEntityException(
      "Porchlight doesn't know that age rating. Enter one such as PG-13, or an age such as 12.",
    );
  }
  return rating;
}

/** Whoever stays in the cast keeps their portrait. */
const withPictures = (people, knownPeople) =>
  people.map(person => ({
    ...person,
    picture: knownPeople.find(
      known => known.name === person.name && known.picture,
    )?.picture,
  }));

/** The details to store for the fields of an edit. */
export function editsOf(fields, knownPeople = []) {
  const { ageRating, people } = fields;
  return {
    ...fields,
    ...(ageRating !== undefined && ratingOf(ageRating)),
    ...(people && { people: withPictures(people, knownPeople) }),
  };
}

/** The other way round, for the fields that `schema` has. */
export const fieldsOf = (edits, schema) =>
  pick(edits, Object.keys(schema.shape));
