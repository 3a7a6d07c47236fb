export class Refusal extends Error {
  constructor(statusCode, message, extra) {
    super(message);
    this.body = { statusCode, message, ...extra };
  }
}

/** Ends a route with an error answer. */
export function refuse(statusCode, message, extra) {
  throw new Refusal(statusCode, message, extra);
}

/** The input as the schema reads it, or a 400 with its first complaint. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  return error ? refuse(400, error.issues[0].message) : data;
}
