import supertest from 'supertest';

/**
 * A client that sends a device's token and profile with each call. `get`,
 * `post`, `put`, `patch` and `delete` take a path and a body, and give a
 * supertest request: `await phone.get('/home').expect(200)`.
 */
export function createPhone(baseUrl, { token, profile } = {}) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(profile && { 'X-Profile-Id': profile.id }),
  };
  const call = method => (address, body) =>
    supertest(baseUrl)
      [method](address.replace(/^\/?/, '/'))
      .set(headers)
      .send(body);
  return {
    token,
    profile,
    headers,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}
