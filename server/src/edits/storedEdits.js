import { UnprocessableEntityException } from '@nestjs/common';
import mapKeys from 'lodash/mapKeys';
import snakeCase from 'lodash/snakeCase';
import { readAgeRating } from '../reading/ageRatings';
import { moodsOf } from '../reading/genres';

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

/** The column values that the fields of an edit stand for. */
export function columnsOf(fields, knownPeople = []) {
  const { ageRating, genres, people } = fields;
  const values = {
    ...fields,
    ...(ageRating !== undefined && ratingOf(ageRating)),
    ...(genres && { genreMoods: moodsOf(genres) }),
    ...(people && { people: withPictures(people, knownPeople) }),
  };
  return mapKeys(values, (_, field) => snakeCase(field));
}

/** The other way round, for the fields that `schema` has. */
export function fieldsOf(columns, schema) {
  const edited = Object.keys(schema.shape).filter(
    field => snakeCase(field) in columns,
  );
  return Object.fromEntries(
    edited.map(field => [field, columns[snakeCase(field)]]),
  );
}
