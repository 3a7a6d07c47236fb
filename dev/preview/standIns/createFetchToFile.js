/**
 * The `fetchToFile` of src/platform/createTransfers.js, on `fetch`.
 * `openForWriting(path)` gives `{ write(bytes), close() }`.
 */
export function createFetchToFile({ openForWriting, fetch }) {
  async function save({ url, path, headers, onResponse, onProgress }, signal) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    onResponse({ status: response.status, etag: response.headers.get('etag') });
    const file = openForWriting(path);
    let bytesWritten = 0;
    try {
      for await (const chunk of response.body) {
        signal.throwIfAborted();
        await file.write(chunk);
        bytesWritten += chunk.length;
        onProgress(bytesWritten);
      }
    } finally {
      await file.close();
    }
  }

  return function fetchToFile(request) {
    const controller = new AbortController();
    return {
      finished: save(request, controller.signal),
      cancel: () => controller.abort(),
    };
  };
}
