import { termOf } from './terms';

// Builders of PostgreSQL's tsquery syntax.

export function exactly(kind, field, word) {
  return `'${termOf(kind, field, word).replace(/['\\]/g, '$&$&')}'`;
}

export const startingWith = (kind, field, word) =>
  `${exactly(kind, field, word)}:*`;

export const anyOf = queries => `(${queries.join('|')})`;

export const allOf = queries => `(${queries.join('&')})`;
