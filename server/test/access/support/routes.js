/** Every route in /openapi.json: `{ name, method, path, access, query, body }`, the last two being schemas. */
export async function documentedRoutes(server) {
  const { body } = await server.stranger.get('/openapi.json').expect(200);
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      query: operation.parameters.filter(parameter => parameter.in === 'query'),
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}

/** The names of the routes that Express really answers. */
export function servedRouteNames(server) {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  return stack
    .flatMap(layer => layer.route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map(
        method => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
      ),
    );
}

export const namesOf = routes => routes.map(route => route.name).sort();
