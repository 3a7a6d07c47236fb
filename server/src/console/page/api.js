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

async function call(method, path, body) {
  const request = { method, ...(body && contentOf(body)) };
  const response = await fetch(`/api/${path}`, request).catch(() => {
    throw new Error(UNREACHABLE);
  });
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw new Error(answer.message);
  }
  return answer;
}

/** Each call resolves to the answer, or throws an error that is fit to show. */
export const api = {
  get: (path, params) =>
    call('GET', params ? `${path}?${new URLSearchParams(params)}` : path),
  post: (path, body) => call('POST', path, body),
  put: (path, body) => call('PUT', path, body),
  patch: (path, body) => call('PATCH', path, body),
  delete: path => call('DELETE', path),
};
