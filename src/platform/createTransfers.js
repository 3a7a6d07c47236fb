// A piece that is appended is on the phone twice for a moment, so it stays small.
const PIECE_BYTES = 16e6;

/**
 * Resumable downloads. Each request writes to a piece file of its own, which
 * joins the download only if the server answered with the bytes asked for, so
 * an error page or a changed file is never spliced in.
 *
 * `fetchToFile({ url, path, headers, allowCellular, onResponse, onProgress })`
 * returns `{ finished, cancel }`. It calls `onResponse({ status, etag? })` once,
 * and `finished` rejects if the body is cut short, with `code: 'ENOSPC'` when a
 * full disk is the cause.
 */
export function createTransfers({
  files,
  fetchToFile,
  pieceBytes = PIECE_BYTES,
}) {
  const sizeOf = async path => (await files.size(path)) ?? 0;

  async function dropPiece(path) {
    await files.remove(markOf(path));
    await files.remove(pieceOf(path));
  }

  // The mark holds the offset of a piece that is known to be good. It is on
  // disk so that the piece can still be used after the app was killed.
  async function joinPiece(path) {
    const offset = await sizeOf(path);
    const fits =
      (await sizeOf(pieceOf(path))) > 0 &&
      (await sizeOf(markOf(path))) > 0 &&
      (await files.readText(markOf(path))) === String(offset);
    if (fits && offset === 0) {
      await files.move(pieceOf(path), path);
    } else if (fits) {
      await files.append(pieceOf(path), path);
    }
    await dropPiece(path);
  }

  async function discard(path) {
    await dropPiece(path);
    await files.remove(path);
  }

  // The first piece is renamed and not copied, so it has no size limit.
  function headersFor({ etag, bytesTotal }, offset) {
    const end = offset + pieceBytes;
    const lastByte = offset > 0 && end < bytesTotal ? end - 1 : '';
    return etag
      ? { Range: `bytes=${offset}-${lastByte}`, 'If-Range': etag }
      : {};
  }

  /** Resolves to what is wrong with the server's answer, or to null. */
  async function fetchPiece(job, offset, control) {
    let problem = null;
    let marking;
    control.request = fetchToFile({
      url: job.url,
      path: pieceOf(job.path),
      headers: headersFor(job, offset),
      allowCellular: job.allowCellular ?? true,
      onProgress: bytes => !problem && job.onProgress?.(offset + bytes),
      onResponse(response) {
        problem = problemWith(response, { offset, etag: job.etag });
        if (problem) {
          control.request.cancel();
        } else {
          marking = failureOf(files.writeText(markOf(job.path), `${offset}`));
        }
      },
    });
    const requestFailure = await failureOf(control.request.finished);
    const failure = (await marking) ?? requestFailure;
    await joinPiece(job.path);
    if (failure && !problem) {
      throw failure;
    }
    return problem;
  }

  async function fetchRest(job, control) {
    const offset = await sizeOf(job.path);
    if (control.isCancelled) {
      return { outcome: 'cancelled' };
    }
    const isAllHere = offset > 0 && offset >= (job.bytesTotal ?? Infinity);
    const problem = isAllHere ? null : await fetchPiece(job, offset, control);
    const bytesDone = await sizeOf(job.path);
    const hasMore =
      offset > 0 &&
      bytesDone === offset + pieceBytes &&
      bytesDone < job.bytesTotal;
    return (
      problem ?? (hasMore ? fetchRest(job, control) : judgeSize(bytesDone, job))
    );
  }

  async function download(job, control) {
    await (job.etag ? joinPiece(job.path) : discard(job.path));
    const result = await fetchRest(job, control);
    if (result.outcome === 'changed') {
      await discard(job.path);
    }
    return result;
  }

  return {
    start(job) {
      const control = { isCancelled: false, request: null };
      const finished = download(job, control)
        .catch(error => ({ outcome: outcomeOfFailure(error, control) }))
        .then(async result => ({
          ...result,
          bytesDone: await sizeOf(job.path).catch(() => 0),
        }));
      function cancel() {
        control.isCancelled = true;
        control.request?.cancel();
      }
      return { finished, cancel };
    },
  };
}

export const noSpaceError = () =>
  Object.assign(new Error('No space left on the phone'), { code: 'ENOSPC' });

const pieceOf = path => `${path}.piece`;
const markOf = path => `${path}.mark`;

const failureOf = promise =>
  promise.then(
    () => null,
    error => error,
  );

function problemWith(response, { offset, etag }) {
  const { status } = response;
  if (status !== 200 && status !== 206) {
    return { outcome: 'refused', status };
  }
  // With no ETag to compare, a 206 is the server's word that If-Range matched.
  const isSameFile = response.etag ? response.etag === etag : status === 206;
  const isRightPart = status === 206 || offset === 0;
  const isWanted = !etag || (isSameFile && isRightPart);
  return isWanted ? null : { outcome: 'changed', status };
}

function judgeSize(bytesDone, { bytesTotal }) {
  if (bytesDone === (bytesTotal ?? bytesDone)) {
    return { outcome: 'complete' };
  }
  return { outcome: bytesDone < bytesTotal ? 'interrupted' : 'changed' };
}

function outcomeOfFailure(error, { isCancelled }) {
  if (error.code === 'ENOSPC') {
    return 'noSpace';
  }
  return isCancelled ? 'cancelled' : 'interrupted';
}
