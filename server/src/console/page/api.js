import { withSecret } from './secret.js';

const UNREACHABLE = "Can't reach the server. Check that Porchlight is running.";

function contentOf(body) {
  const isFile = body instanceof Blob;
  return {
    headers: {
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
    },
    body: isFile ? body : JSON.stringify(body),
  };
}

async function call(method, path, { params, body } = {}) {
  const request = { method, ...(body && contentOf(body)) };
  const address = withSecret(`/api/${path}`, params);
  const response = await fetch(address, request).catch(() => {
    throw new Error(UNREACHABLE);
  });
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    const { status } = response;
    const needsSecret = answer.code === 'secretNeeded';
    throw Object.assign(new Error(answer.message), { status, needsSecret });
  }
  return answer;
}

/** Each call resolves to the answer, or throws an error that is fit to show. */
export const api = {
  get: (path, params) => call('GET', path, { params }),
  post: (path, body) => call('POST', path, { body }),
  put: (path, body) => call('PUT', path, { body }),
  patch: (path, body) => call('PATCH', path, { body }),
  delete: path => call('DELETE', path),
};
