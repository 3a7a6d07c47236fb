/** Every route of an OpenAPI document: `{ name, method, path, access, needsHome, query, body }`, the last two being schemas. */
export function routesIn({ paths }) {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      needsHome: Boolean(operation['x-needs-home']),
      query: operation.parameters.filter(parameter => parameter.in === 'query'),
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}

export const documentedRoutes = async server =>
  routesIn((await server.stranger.get('/openapi.json').expect(200)).body);

/** The names of the routes that a Nest app really answers. */
export function servedRouteNames(app) {
  const { stack } = app.getHttpAdapter().getInstance().router;
  return stack
    .flatMap(layer => layer.route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map(
        method => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
      ),
    );
}

export const namesOf = routes => routes.map(route => route.name).sort();
