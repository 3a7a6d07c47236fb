const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/;

const clean = (_, value) =>
  typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '') : value;

/** JSON without the NULs and half symbols that tags hold and PostgreSQL refuses. */
export function storableJson(value) {
  const json = JSON.stringify(value);
  return UNSTORABLE_ESCAPE.test(json) ? JSON.stringify(value, clean) : json;
}
